ALTER TABLE "ledger_entries" DROP CONSTRAINT "ledger_entries_sourceId_kind_unique";--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "part_refunded" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "part_refunded" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_once" UNIQUE("source_id","kind","part_refunded");