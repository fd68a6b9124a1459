CREATE TABLE "apple_grants" (
	"user_id" text PRIMARY KEY NOT NULL,
	"encrypted_token" text NOT NULL
);--> statement-breakpoint
CREATE TABLE "hidden_lifters" (
	"viewer_id" text NOT NULL,
	"lifter_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	CONSTRAINT "hidden_lifters_viewer_id_lifter_id_pk" PRIMARY KEY("viewer_id","lifter_id")
);--> statement-breakpoint
CREATE TABLE "sanctions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text NOT NULL,
	"kind" text NOT NULL,
	"lift_id" uuid,
	"old_name" text,
	"seen" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "row_reports" (
	"user_id" text NOT NULL,
	"reporter_id" text NOT NULL,
	"reason" text NOT NULL,
	"category" text NOT NULL,
	"period_key" text NOT NULL,
	"display_name" text NOT NULL,
	"lift_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "row_reports_pk" PRIMARY KEY("user_id","reporter_id","reason","category","period_key")
);--> statement-breakpoint
DROP INDEX "leaderboard_entries_ranking_index";--> statement-breakpoint
ALTER TABLE "leaderboard_entries" DROP CONSTRAINT "leaderboard_entries_user_id_category_period_key_pk";--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD COLUMN "verified_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD COLUMN "lift" json;--> statement-breakpoint
ALTER TABLE "lifts" ADD COLUMN "counts_since" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "lifts" ADD COLUMN "weight_since" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "lifts" ADD COLUMN "reps_since" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "lifter_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_pk" PRIMARY KEY("user_id","category","period_key","verified_only");--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_lifter_id_unique" UNIQUE("lifter_id");--> statement-breakpoint
ALTER TABLE "apple_grants" ADD CONSTRAINT "apple_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_lifters" ADD CONSTRAINT "hidden_lifters_viewer_id_users_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_lifters" ADD CONSTRAINT "hidden_lifters_lifter_id_profiles_lifter_id_fk" FOREIGN KEY ("lifter_id") REFERENCES "public"."profiles"("lifter_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sanctions" ADD CONSTRAINT "sanctions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sanctions" ADD CONSTRAINT "sanctions_lift_id_lifts_id_fk" FOREIGN KEY ("lift_id") REFERENCES "public"."lifts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "row_reports" ADD CONSTRAINT "row_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "row_reports" ADD CONSTRAINT "row_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "row_reports" ADD CONSTRAINT "row_reports_lift_id_lifts_id_fk" FOREIGN KEY ("lift_id") REFERENCES "public"."lifts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "hidden_lifters_lifter_id_index" ON "hidden_lifters" USING btree ("lifter_id");--> statement-breakpoint
CREATE INDEX "sanctions_user_id_index" ON "sanctions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sanctions_lift_id_index" ON "sanctions" USING btree ("lift_id");--> statement-breakpoint
CREATE INDEX "row_reports_reporter_id_index" ON "row_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "row_reports_lift_id_index" ON "row_reports" USING btree ("lift_id");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_ranking_index" ON "leaderboard_entries" USING btree ("category","period_key","verified_only","sort_key","updated_at","user_id");--> statement-breakpoint
-- A note or an analysis moved a lift's updated_at too. The entries of the lift's week still hold
-- the times that broke ties until now, so every tie keeps its order.
WITH "times" AS (
	SELECT "lifts"."id",
		min("entry"."updated_at") FILTER (WHERE "category" = 'volume' OR ("category" = 'e1rm' AND "value" = "est_1rm_kg")) AS "reps",
		min("entry"."updated_at") FILTER (WHERE "category" = 'heaviest' AND "value" = "weight_kg") AS "weight",
		min("entry"."updated_at") FILTER (WHERE "category" = 'consistency') AS "day"
	FROM "lifts"
	LEFT JOIN "leaderboard_entries" AS "entry"
		ON "entry"."user_id" = "lifts"."user_id" AND "period_key" = to_char("performed_at", 'IYYY-"W"IW')
	GROUP BY "lifts"."id"
)
UPDATE "lifts" SET
	"reps_since" = least("updated_at", "times"."reps"),
	"weight_since" = least("updated_at", "times"."reps", "times"."weight"),
	"counts_since" = least("updated_at", "times"."reps", "times"."weight", "times"."day")
FROM "times" WHERE "times"."id" = "lifts"."id";--> statement-breakpoint
-- The next cycle then applies the new cap, and fills the Verified only boards.
INSERT INTO "stale_lifters" SELECT DISTINCT "user_id", now() FROM "leaderboard_entries" ON CONFLICT DO NOTHING;
