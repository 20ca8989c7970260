CREATE TABLE "loose_files" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"delete_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "loose_files_delete_at_index" ON "loose_files" USING btree ("delete_at");