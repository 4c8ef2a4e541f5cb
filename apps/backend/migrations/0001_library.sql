CREATE TABLE "library_items" (
	"id" text PRIMARY KEY NOT NULL,
	"position" integer NOT NULL,
	"type" text NOT NULL,
	"title" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"cover" text,
	"premium" boolean NOT NULL,
	"files" jsonb NOT NULL
);
