-- Two more bounds on the times that break ties, for lifts from the first release. A week can span
-- two months, so a month's entries may be older than the week's. And a repeat of a best value is
-- not as old as that value's entry: no time is earlier than when its lift was saved.
WITH "times" AS (
	SELECT "lifts"."id",
		least("lifts"."created_at", "lifts"."updated_at") AS "saved",
		min("entry"."updated_at") FILTER (WHERE "category" = 'volume' OR ("category" = 'e1rm' AND "value" = "est_1rm_kg")) AS "reps",
		min("entry"."updated_at") FILTER (WHERE "category" = 'heaviest' AND "value" = "weight_kg") AS "weight",
		min("entry"."updated_at") FILTER (WHERE "category" = 'consistency') AS "day"
	FROM "lifts"
	LEFT JOIN "leaderboard_entries" AS "entry"
		ON "entry"."user_id" = "lifts"."user_id" AND "period_key" = to_char("performed_at", 'YYYY-MM')
	GROUP BY "lifts"."id"
)
UPDATE "lifts" SET
	"reps_since" = greatest("saved", least("reps_since", "times"."reps")),
	"weight_since" = greatest("saved", least("weight_since", "times"."reps", "times"."weight")),
	"counts_since" = greatest("saved", least("counts_since", "times"."reps", "times"."weight", "times"."day"))
FROM "times" WHERE "times"."id" = "lifts"."id";
