ALTER TABLE "imported_sets" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "imported_sets" ADD COLUMN "exercise" text;--> statement-breakpoint
ALTER TABLE "imported_sets" ADD COLUMN "variant" text DEFAULT 'conventional' NOT NULL;--> statement-breakpoint
ALTER TABLE "imported_sets" ADD COLUMN "warm_up" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- An import dated its sets a millisecond apart, so a gap of a second starts another import.
WITH "gaps" AS (
	SELECT "lifts"."user_id", "lift_id", "created_at",
		"created_at" - lag("created_at") OVER (PARTITION BY "lifts"."user_id" ORDER BY "created_at") AS "gap"
	FROM "imported_sets" JOIN "lifts" ON "lifts"."id" = "lift_id"
), "numbered" AS (
	SELECT "user_id", "lift_id",
		count(*) FILTER (WHERE "gap" > interval '1 second') OVER (PARTITION BY "user_id" ORDER BY "created_at") AS "number"
	FROM "gaps"
)
UPDATE "imported_sets" SET "import_id" = "named"."import_id"
FROM (
	SELECT "lift_id", first_value("lift_id") OVER (PARTITION BY "user_id", "number") AS "import_id" FROM "numbered"
) AS "named"
WHERE "imported_sets"."lift_id" = "named"."lift_id";
