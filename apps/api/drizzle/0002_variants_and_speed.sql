ALTER TABLE "analyses" ADD COLUMN "fastest_rep_mps" double precision;--> statement-breakpoint
ALTER TABLE "lifts" ADD COLUMN "variant" text DEFAULT 'conventional' NOT NULL;--> statement-breakpoint
ALTER TABLE "lifts" ADD COLUMN "rpe" double precision;--> statement-breakpoint
ALTER TABLE "lifts" ADD COLUMN "warm_up" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "analyses" SET "fastest_rep_mps" = (
	SELECT max((rep ->> 'meanSpeedMps')::double precision)
	FROM json_array_elements("report" -> 'reps') AS rep
	WHERE (rep ->> 'completed')::boolean
);--> statement-breakpoint
-- Takes the flag from each estimate that only rounding put ahead of the record before it.
WITH estimates AS (
	SELECT *, CASE WHEN "reps" = 1 THEN "weight_kg" ELSE "weight_kg" * (30 + "reps") / 30 END AS kg
	FROM "lifts" WHERE "is_pr_e1rm"
), gains AS (
	SELECT "id", kg - lag(kg) OVER (PARTITION BY "user_id" ORDER BY "performed_at", "created_at", "id") AS kg
	FROM estimates
)
UPDATE "lifts" SET "is_pr_e1rm" = false FROM gains WHERE gains."id" = "lifts"."id" AND gains.kg <= 0.009;
