CREATE TABLE "analyses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lift_id" uuid NOT NULL,
	"overall" integer,
	"detected_reps" integer NOT NULL,
	"partly_seen" boolean NOT NULL,
	"error_reason" text,
	"report" json NOT NULL,
	"track" json,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "analyses_lift_id_unique" UNIQUE("lift_id")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"account_id" text NOT NULL,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text,
	"password" text,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_identity_unique" UNIQUE("provider_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean NOT NULL,
	"image" text,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" text PRIMARY KEY NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "deleted_lifts" (
	"user_id" text NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deleted_lifts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "lifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"performed_at" date NOT NULL,
	"weight_kg" double precision NOT NULL,
	"reps" integer NOT NULL,
	"est_1rm_kg" double precision NOT NULL,
	"volume_kg" double precision NOT NULL,
	"note" text,
	"video_key" text,
	"playback" text,
	"status" text DEFAULT 'logged' NOT NULL,
	"is_pr_weight" boolean DEFAULT false NOT NULL,
	"is_pr_e1rm" boolean DEFAULT false NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"weight_raised" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" text PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"unit" text DEFAULT 'kg' NOT NULL,
	"bodyweight_kg" double precision,
	"leaderboard_opt_in" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "analyses" ADD CONSTRAINT "analyses_lift_id_lifts_id_fk" FOREIGN KEY ("lift_id") REFERENCES "public"."lifts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_sets" ADD CONSTRAINT "imported_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_user_id_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stale_lifters" ADD CONSTRAINT "stale_lifters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_lifts" ADD CONSTRAINT "deleted_lifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lifts" ADD CONSTRAINT "lifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_user_id_index" ON "accounts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_identifier_index" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_ranking_index" ON "leaderboard_entries" USING btree ("category","period_key","sort_key","updated_at","user_id");--> statement-breakpoint
CREATE INDEX "lifts_user_id_performed_at_index" ON "lifts" USING btree ("user_id","performed_at");--> statement-breakpoint
CREATE INDEX "lifts_records_index" ON "lifts" USING btree ("user_id") WHERE "lifts"."is_pr_weight" or "lifts"."is_pr_e1rm";--> statement-breakpoint
CREATE INDEX "lifts_analysing_index" ON "lifts" USING btree ("status") WHERE "lifts"."status" = 'analysing';--> statement-breakpoint
CREATE UNIQUE INDEX "lifts_video_key_index" ON "lifts" USING btree ("video_key") WHERE "lifts"."video_key" is not null;