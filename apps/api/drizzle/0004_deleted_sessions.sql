CREATE TABLE "deleted_sessions" (
	"token" text PRIMARY KEY NOT NULL
);
