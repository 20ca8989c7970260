CREATE TABLE "emailed_codes" (
	"request" text PRIMARY KEY NOT NULL,
	"digest" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"actor_id" uuid,
	"actor_name" text NOT NULL,
	"action" text NOT NULL,
	"subject_id" text NOT NULL,
	"detail" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "change_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"policy_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"payload" jsonb NOT NULL,
	"licence_sealed" text,
	"effective_date" date NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"outcome" text,
	"reason" text,
	"needs_quote" boolean DEFAULT true NOT NULL,
	"move_pending" boolean DEFAULT false NOT NULL,
	"confirmation_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"premium_delta" integer NOT NULL,
	"due_now" integer NOT NULL,
	"period_end" date NOT NULL,
	"good_through" date NOT NULL,
	"note" text,
	"basis" text NOT NULL,
	"quoted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claim_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"claim_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"status" text NOT NULL,
	"note" text NOT NULL,
	"next_step" text,
	"expected_on" date,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claim_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"claim_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"from_handler" boolean NOT NULL,
	"author_name" text NOT NULL,
	"body" text NOT NULL,
	"unread" boolean NOT NULL,
	"idempotency_key" text,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claim_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"claim_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"author_name" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claim_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"claim_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text NOT NULL,
	"policy_number" text NOT NULL,
	"policy_id" uuid,
	"customer_id" text,
	"device" text,
	"idempotency_key" text,
	"reporter_name" text NOT NULL,
	"reporter_phone" text,
	"reporter_role" text NOT NULL,
	"loss_at" timestamp (3) with time zone NOT NULL,
	"loss_type" text NOT NULL,
	"location_text" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"description" text NOT NULL,
	"injuries" boolean NOT NULL,
	"vehicle_id" uuid,
	"vehicle_text" text,
	"scene" jsonb NOT NULL,
	"status" text DEFAULT 'reported' NOT NULL,
	"next_step" text,
	"expected_on" date,
	"outcome" text,
	"amount_paid" integer,
	"handler_id" uuid,
	"handler_name" text,
	"handler_phone" text,
	"awaiting_reply" boolean DEFAULT false NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"rank" integer GENERATED ALWAYS AS (7 - 4 * (injuries and status <> 'closed')::int - 2 * (policy_id is null and status <> 'closed')::int - awaiting_reply::int) STORED NOT NULL,
	"search_words" "tsvector" NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "claims_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"policy_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"issued_at" date NOT NULL,
	"storage_key" text NOT NULL,
	"vehicle_id" uuid,
	"term_effective" date,
	"delivery" text DEFAULT 'none' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "paperless_consents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"policy_id" uuid NOT NULL,
	"agreed" boolean NOT NULL,
	"version" text,
	"language" text NOT NULL,
	"user_id" uuid NOT NULL,
	"user_name" text NOT NULL,
	"delivery_email" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_cut_off" (
	"position" bigint NOT NULL,
	"as_of" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_events" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"position" bigint,
	"event_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"data" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "feed_events_position_unique" UNIQUE("position")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"rating" smallint NOT NULL,
	"topic" text NOT NULL,
	"comment" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback_tallies" (
	"week_of" date NOT NULL,
	"topic" text NOT NULL,
	"rating" smallint NOT NULL,
	"answers" integer NOT NULL,
	CONSTRAINT "feedback_tallies_week_of_topic_rating_pk" PRIMARY KEY("week_of","topic","rating")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"policy_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"source_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"minimum" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_sourceId_kind_unique" UNIQUE("source_id","kind")
);
--> statement-breakpoint
CREATE TABLE "demo_notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"channel" text NOT NULL,
	"recipient" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"attachment_names" text[] DEFAULT '{}' NOT NULL,
	"data" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"device" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"token" text NOT NULL,
	"language" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "authorisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"version" text NOT NULL,
	"text" text NOT NULL,
	"user_id" uuid,
	"address" text NOT NULL,
	"user_agent" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "autopay_runs" (
	"policy_id" uuid NOT NULL,
	"due_date" date NOT NULL,
	"amount" integer NOT NULL,
	"charge_on" date NOT NULL,
	"is_done" boolean DEFAULT false NOT NULL,
	"payment_id" uuid,
	CONSTRAINT "autopay_runs_policy_id_due_date_pk" PRIMARY KEY("policy_id","due_date")
);
--> statement-breakpoint
CREATE TABLE "autopays" (
	"policy_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"saved_method_id" uuid NOT NULL,
	"authorisation_id" uuid NOT NULL,
	"starts_on" date NOT NULL,
	"usual_amount" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "due_reminders" (
	"policy_id" uuid NOT NULL,
	"due_date" date NOT NULL,
	CONSTRAINT "due_reminders_policy_id_due_date_pk" PRIMARY KEY("policy_id","due_date")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"policy_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"method" text NOT NULL,
	"token" text NOT NULL,
	"brand" text,
	"last4" text,
	"expiry" text,
	"source" text NOT NULL,
	"stage" text DEFAULT 'pending' NOT NULL,
	"refusal" text,
	"saved_method_id" uuid,
	"will_save" boolean DEFAULT false NOT NULL,
	"authorisation_id" uuid,
	"customer_id" text,
	"device" text,
	"address" text,
	"receipt_email" text,
	"language" text DEFAULT 'en' NOT NULL,
	"charge_id" text,
	"challenge" text,
	"return_url" text,
	"check_at" timestamp (3) with time zone,
	"refund_requested_at" timestamp (3) with time zone,
	"needs_review" boolean DEFAULT false NOT NULL,
	"receipt_sent" boolean DEFAULT false NOT NULL,
	"reversed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_reference_unique" UNIQUE("reference"),
	CONSTRAINT "payments_chargeId_unique" UNIQUE("charge_id"),
	CONSTRAINT "payments_amount_positive" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "processor_customers" (
	"customer_id" text PRIMARY KEY NOT NULL,
	"reference" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"customer_id" text NOT NULL,
	"method" text NOT NULL,
	"token" text NOT NULL,
	"brand" text,
	"last4" text,
	"expiry" text,
	"name" text,
	"status" text NOT NULL,
	"refusal" text,
	"setup_id" text,
	"authorisation_id" uuid,
	"chosen_at" timestamp (3) with time zone,
	"warned_of_expiry" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_methods_setupId_unique" UNIQUE("setup_id")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address_text" text NOT NULL,
	"removed_on" date
);
--> statement-breakpoint
CREATE TABLE "coverages" (
	"policy_id" uuid NOT NULL,
	"name" text NOT NULL,
	"vin" text DEFAULT '' NOT NULL,
	"limit" text NOT NULL,
	"deductible" integer,
	CONSTRAINT "coverages_policy_id_name_vin_pk" PRIMARY KEY("policy_id","name","vin")
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"policy_id" uuid NOT NULL,
	"name" text NOT NULL,
	"dob" date NOT NULL,
	"licence_sealed" text NOT NULL,
	"licence_digest" text NOT NULL,
	"licence_masked" text NOT NULL,
	"licence_state" text NOT NULL,
	"added_on" date,
	"removed_on" date,
	"added_here" boolean DEFAULT false NOT NULL,
	"removed_here" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "policies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text NOT NULL,
	"number_key" text NOT NULL,
	"account_number" text,
	"account_key" text,
	"customer_id" text NOT NULL,
	"holder_name" text NOT NULL,
	"holder_email" text,
	"holder_phone" text,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"street" text NOT NULL,
	"city" text NOT NULL,
	"state" text NOT NULL,
	"zip" text NOT NULL,
	"address_changed_at" timestamp (3) with time zone,
	"id_card_eligible" boolean NOT NULL,
	"billed_due" integer NOT NULL,
	"billed_minimum" integer NOT NULL,
	"due_date" date,
	"as_of" timestamp (3) with time zone NOT NULL,
	"paperless" boolean DEFAULT false NOT NULL,
	"delivery_email" text,
	CONSTRAINT "policies_numberKey_unique" UNIQUE("number_key")
);
--> statement-breakpoint
CREATE TABLE "terms" (
	"policy_id" uuid NOT NULL,
	"effective" date NOT NULL,
	"expires" date NOT NULL,
	"premium" integer,
	CONSTRAINT "terms_policy_id_effective_pk" PRIMARY KEY("policy_id","effective")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"policy_id" uuid NOT NULL,
	"vin" text NOT NULL,
	"year" integer NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"added_on" date,
	"removed_on" date,
	"added_here" boolean DEFAULT false NOT NULL,
	"removed_here" boolean DEFAULT false NOT NULL,
	CONSTRAINT "vehicles_policyId_vin_unique" UNIQUE("policy_id","vin")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"owner" text NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"record_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_owner_key_pk" PRIMARY KEY("owner","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"spent" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "service_requests_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 100001 CACHE 1),
	"kind" text NOT NULL,
	"subtype" text NOT NULL,
	"status" text DEFAULT 'sent' NOT NULL,
	"outcome" text,
	"cancel_reason" text,
	"policy_number" text,
	"policy_id" uuid,
	"customer_id" text,
	"device" text,
	"reporter_name" text NOT NULL,
	"reporter_phone" text NOT NULL,
	"vehicle" text,
	"everyone_safe" boolean,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"location_text" text,
	"landmark" text,
	"area" text,
	"provider" text,
	"provider_phone" text,
	"arrival_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"dispatched_at" timestamp (3) with time zone,
	"done_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "staff_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"phone" text,
	"authenticator_sealed" text NOT NULL,
	"last_code_step" integer DEFAULT 0 NOT NULL,
	"invitation_hash" text,
	"invitation_expires_at" timestamp (3) with time zone,
	CONSTRAINT "staff_profiles_invitationHash_unique" UNIQUE("invitation_hash")
);
--> statement-breakpoint
CREATE TABLE "test_gateway_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"method" text NOT NULL,
	"token" text NOT NULL,
	"amount" integer,
	"state" text NOT NULL,
	"refusal" text,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guest_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"scope" text NOT NULL,
	"record_ids" uuid[] NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device" text,
	"device_name" text,
	"access_hash" text NOT NULL,
	"refresh_hash" text NOT NULL,
	"previous_refresh_hash" text,
	"last_active_at" timestamp (3) with time zone NOT NULL,
	"remembered_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_accessHash_unique" UNIQUE("access_hash"),
	CONSTRAINT "sessions_refreshHash_unique" UNIQUE("refresh_hash"),
	CONSTRAINT "sessions_previousRefreshHash_unique" UNIQUE("previous_refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"customer_id" text,
	"password_hash" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"notifications_enabled" boolean DEFAULT true NOT NULL,
	"reminders_enabled" boolean DEFAULT true NOT NULL,
	"disabled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "change_requests" ADD CONSTRAINT "change_requests_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_requests" ADD CONSTRAINT "change_requests_confirmation_id_documents_id_fk" FOREIGN KEY ("confirmation_id") REFERENCES "public"."documents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_request_id_change_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."change_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_events" ADD CONSTRAINT "claim_events_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_messages" ADD CONSTRAINT "claim_messages_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_notes" ADD CONSTRAINT "claim_notes_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_photos" ADD CONSTRAINT "claim_photos_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_handler_id_users_id_fk" FOREIGN KEY ("handler_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paperless_consents" ADD CONSTRAINT "paperless_consents_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "autopay_runs" ADD CONSTRAINT "autopay_runs_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "autopay_runs" ADD CONSTRAINT "autopay_runs_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "autopays" ADD CONSTRAINT "autopays_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "autopays" ADD CONSTRAINT "autopays_saved_method_id_saved_methods_id_fk" FOREIGN KEY ("saved_method_id") REFERENCES "public"."saved_methods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "autopays" ADD CONSTRAINT "autopays_authorisation_id_authorisations_id_fk" FOREIGN KEY ("authorisation_id") REFERENCES "public"."authorisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "due_reminders" ADD CONSTRAINT "due_reminders_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_saved_method_id_saved_methods_id_fk" FOREIGN KEY ("saved_method_id") REFERENCES "public"."saved_methods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_authorisation_id_authorisations_id_fk" FOREIGN KEY ("authorisation_id") REFERENCES "public"."authorisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_methods" ADD CONSTRAINT "saved_methods_authorisation_id_authorisations_id_fk" FOREIGN KEY ("authorisation_id") REFERENCES "public"."authorisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coverages" ADD CONSTRAINT "coverages_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terms" ADD CONSTRAINT "terms_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_profiles" ADD CONSTRAINT "staff_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "emailed_codes_expires_at_index" ON "emailed_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "audit_entries_created_at_id_index" ON "audit_entries" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_subject_id_index" ON "audit_entries" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "audit_entries_actor_id_created_at_id_index" ON "audit_entries" USING btree ("actor_id","created_at","id");--> statement-breakpoint
CREATE INDEX "change_requests_policy_id_created_at_id_index" ON "change_requests" USING btree ("policy_id","created_at","id");--> statement-breakpoint
CREATE INDEX "change_requests_created_at_id_index" ON "change_requests" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "change_requests_status_created_at_id_index" ON "change_requests" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "change_requests_confirmation_id_index" ON "change_requests" USING btree ("confirmation_id");--> statement-breakpoint
CREATE INDEX "change_requests_queue" ON "change_requests" USING btree ("created_at","id") WHERE "change_requests"."needs_quote";--> statement-breakpoint
CREATE INDEX "change_requests_moves" ON "change_requests" USING btree ("effective_date") WHERE "change_requests"."move_pending";--> statement-breakpoint
CREATE INDEX "claim_events_claim_id_index" ON "claim_events" USING btree ("claim_id");--> statement-breakpoint
CREATE INDEX "claim_messages_claim_id_index" ON "claim_messages" USING btree ("claim_id");--> statement-breakpoint
CREATE INDEX "claim_notes_claim_id_index" ON "claim_notes" USING btree ("claim_id");--> statement-breakpoint
CREATE INDEX "claim_photos_claim_id_index" ON "claim_photos" USING btree ("claim_id");--> statement-breakpoint
CREATE INDEX "claims_customer_id_created_at_id_index" ON "claims" USING btree ("customer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_device_index" ON "claims" USING btree ("device");--> statement-breakpoint
CREATE INDEX "claims_policy_id_index" ON "claims" USING btree ("policy_id");--> statement-breakpoint
CREATE INDEX "claims_created_at_id_index" ON "claims" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "claims_queue" ON "claims" USING btree ("rank","created_at","id") WHERE (status <> 'closed' or awaiting_reply);--> statement-breakpoint
CREATE INDEX "claims_handler_id_index" ON "claims" USING btree ("handler_id");--> statement-breakpoint
CREATE INDEX "claims_of_handler" ON "claims" USING btree ("handler_id","rank","created_at","id") WHERE (status <> 'closed' or awaiting_reply);--> statement-breakpoint
CREATE INDEX "claims_new" ON "claims" USING btree ("rank","created_at","id") WHERE status = 'reported';--> statement-breakpoint
CREATE INDEX "claims_search_words_index" ON "claims" USING gin ("search_words");--> statement-breakpoint
CREATE INDEX "documents_policy_id_index" ON "documents" USING btree ("policy_id");--> statement-breakpoint
CREATE INDEX "documents_created_at_id_index" ON "documents" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "documents_to_mail" ON "documents" USING btree ("created_at","id") WHERE "documents"."delivery" = 'to_mail';--> statement-breakpoint
CREATE INDEX "paperless_consents_policy_id_created_at_id_index" ON "paperless_consents" USING btree ("policy_id","created_at","id");--> statement-breakpoint
CREATE INDEX "feed_events_unplaced" ON "feed_events" USING btree ("id") WHERE "feed_events"."position" is null;--> statement-breakpoint
CREATE INDEX "feedback_created_at_id_index" ON "feedback" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_rating_created_at_id_index" ON "feedback" USING btree ("rating","created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_topic_created_at_id_index" ON "feedback" USING btree ("topic","created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_policy_id_at_index" ON "ledger_entries" USING btree ("policy_id","at");--> statement-breakpoint
CREATE INDEX "demo_notices_created_at_id_index" ON "demo_notices" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "autopays_saved_method_id_index" ON "autopays" USING btree ("saved_method_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_pending_per_policy" ON "payments" USING btree ("policy_id") WHERE stage = 'pending';--> statement-breakpoint
CREATE INDEX "payments_policy_id_created_at_index" ON "payments" USING btree ("policy_id","created_at");--> statement-breakpoint
CREATE INDEX "payments_created_at_id_index" ON "payments" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "payments_check_at_index" ON "payments" USING btree ("check_at") WHERE "payments"."check_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_not_authorised" ON "payments" USING btree ("created_at","id") WHERE stage <> 'authorised';--> statement-breakpoint
CREATE INDEX "payments_unfinished" ON "payments" USING btree ("created_at","id") WHERE stage = 'pending' or refund_requested_at is not null or needs_review;--> statement-breakpoint
CREATE INDEX "saved_methods_customer_id_index" ON "saved_methods" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "saved_methods_to_warn_of" ON "saved_methods" USING btree ("expiry") WHERE status = 'ready' and not warned_of_expiry;--> statement-breakpoint
CREATE INDEX "places_repair_spot" ON "places" USING gist (point(lng, lat)) WHERE kind = 'repair';--> statement-breakpoint
CREATE INDEX "places_rental_spot" ON "places" USING gist (point(lng, lat)) WHERE kind = 'rental';--> statement-breakpoint
CREATE INDEX "places_agent_spot" ON "places" USING gist (point(lng, lat)) WHERE kind = 'agent';--> statement-breakpoint
CREATE INDEX "drivers_policy_id_index" ON "drivers" USING btree ("policy_id");--> statement-breakpoint
CREATE INDEX "policies_customer_id_index" ON "policies" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "policies_account_key_index" ON "policies" USING btree ("account_key");--> statement-breakpoint
CREATE INDEX "policies_due_date_index" ON "policies" USING btree ("due_date");--> statement-breakpoint
CREATE INDEX "rate_limits_resets_at_index" ON "rate_limits" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "service_requests_queue" ON "service_requests" USING btree ("status",(kind = 'glass'),"created_at","id") WHERE status <> 'done';--> statement-breakpoint
CREATE INDEX "service_requests_created_at_id_index" ON "service_requests" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "service_requests_customer_id_created_at_id_index" ON "service_requests" USING btree ("customer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "service_requests_number_index" ON "service_requests" USING btree ("number");--> statement-breakpoint
CREATE INDEX "guest_tokens_record_ids_index" ON "guest_tokens" USING gin ("record_ids");--> statement-breakpoint
CREATE INDEX "guest_tokens_expires_at_index" ON "guest_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_customer_id_index" ON "users" USING btree ("customer_id");