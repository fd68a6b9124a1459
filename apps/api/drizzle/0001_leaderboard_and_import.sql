CREATE TABLE "imported_sets" (
	"user_id" text NOT NULL,
	"lift_id" uuid NOT NULL,
	"performed_at" date NOT NULL,
	"weight_kg" double precision NOT NULL,
	"reps" integer NOT NULL,
	CONSTRAINT "imported_sets_user_id_lift_id_pk" PRIMARY KEY("user_id","lift_id")
);
--> statement-breakpoint
CREATE TABLE "leaderboard_entries" (
	"user_id" text NOT NULL,
	"category" text NOT NULL,
	"period_key" text NOT NULL,
	"value" double precision NOT NULL,
	"sort_key" bigint NOT NULL,
	"verified" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "leaderboard_entries_user_id_category_period_key_pk" PRIMARY KEY("user_id","category","period_key")
);
--> statement-breakpoint
CREATE TABLE "stale_lifters" (
	"user_id" text PRIMARY KEY NOT NULL,
	"changed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "imported_sets" ADD CONSTRAINT "imported_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_user_id_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stale_lifters" ADD CONSTRAINT "stale_lifters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "leaderboard_entries_ranking_index" ON "leaderboard_entries" USING btree ("category","period_key","sort_key","updated_at","user_id");