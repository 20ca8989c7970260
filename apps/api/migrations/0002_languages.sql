ALTER TABLE "claims" ADD COLUMN "guest_language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "spanish_title" text;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "spanish_storage_key" text;--> statement-breakpoint
ALTER TABLE "service_requests" ADD COLUMN "guest_language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
-- A document made before now has one PDF, which stays. Its title is known in both languages.
UPDATE "documents"
SET "title" = names.english || substr("title", strpos("title", ':')),
    "spanish_title" = names.spanish || substr("title", strpos("title", ':'))
FROM (VALUES
  ('letter', 'Proof of insurance', 'Comprobante de seguro'),
  ('confirmation', 'Change confirmation', 'Confirmación de cambio')
) AS names (kind, english, spanish)
WHERE "documents"."kind" = names.kind;
