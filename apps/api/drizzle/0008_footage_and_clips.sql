CREATE TABLE "fingerprint_keys" (
	"key" bigint NOT NULL,
	"fingerprint_id" bigint NOT NULL,
	CONSTRAINT "fingerprint_keys_key_fingerprint_id_pk" PRIMARY KEY("key","fingerprint_id")
);
--> statement-breakpoint
CREATE TABLE "fingerprints" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "fingerprints_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" text NOT NULL,
	"footage_id" uuid NOT NULL,
	"fingerprint" json NOT NULL,
	CONSTRAINT "fingerprints_user_id_footage_id_unique" UNIQUE("user_id","footage_id")
);
--> statement-breakpoint
CREATE TABLE "footage_claims" (
	"footage_id" uuid PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"performed_at" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"analysis_id" uuid NOT NULL,
	"overlay" boolean NOT NULL,
	"title" text NOT NULL,
	"status" text DEFAULT 'making' NOT NULL,
	"percent" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "clips_analysis_id_overlay_unique" UNIQUE("analysis_id","overlay")
);
--> statement-breakpoint
ALTER TABLE "lifts" ADD COLUMN "footage_id" uuid;--> statement-breakpoint
ALTER TABLE "lifts" ADD COLUMN "video_used" text;--> statement-breakpoint
ALTER TABLE "fingerprint_keys" ADD CONSTRAINT "fingerprint_keys_fingerprint_id_fingerprints_id_fk" FOREIGN KEY ("fingerprint_id") REFERENCES "public"."fingerprints"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fingerprints" ADD CONSTRAINT "fingerprints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "footage_claims" ADD CONSTRAINT "footage_claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_analysis_id_analyses_id_fk" FOREIGN KEY ("analysis_id") REFERENCES "public"."analyses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "fingerprint_keys_fingerprint_id_index" ON "fingerprint_keys" USING btree ("fingerprint_id");--> statement-breakpoint
CREATE INDEX "footage_claims_user_id_index" ON "footage_claims" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "lifts_verified_footage_index" ON "lifts" USING btree ("footage_id") WHERE "lifts"."verified";--> statement-breakpoint
CREATE INDEX "lifts_video_used_index" ON "lifts" USING btree ("user_id") WHERE "lifts"."video_used" = 'another-set';--> statement-breakpoint
-- Each stored video is footage of its own, and each mark already earned stands as its claim.
UPDATE "lifts" SET "footage_id" = gen_random_uuid() WHERE "video_key" IS NOT NULL;--> statement-breakpoint
INSERT INTO "footage_claims" ("footage_id", "user_id", "performed_at")
SELECT "footage_id", "user_id", "performed_at" FROM "lifts" WHERE "verified" AND "footage_id" IS NOT NULL;
