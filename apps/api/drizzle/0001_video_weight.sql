ALTER TABLE "lifts" ADD COLUMN "video_weight_kg" double precision;--> statement-breakpoint
UPDATE "lifts" SET "video_weight_kg" = "weight_kg" WHERE "video_key" IS NOT NULL AND NOT "weight_raised";
