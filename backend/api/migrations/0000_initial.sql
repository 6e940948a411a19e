CREATE TABLE "challenges" (
	"hash" text PRIMARY KEY NOT NULL,
	"transporter_id" uuid NOT NULL,
	"can_set_password" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "enrolments" (
	"transporter_id" uuid PRIMARY KEY NOT NULL,
	"school_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "enrolments_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "guesses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"wrong" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"transporter_id" uuid NOT NULL,
	"refresh_hash" text NOT NULL,
	"can_set_password" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refreshHash_unique" UNIQUE("refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "transporter_schools" (
	"transporter_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	CONSTRAINT "transporter_schools_transporter_id_school_id_pk" PRIMARY KEY("transporter_id","school_id")
);
--> statement-breakpoint
CREATE TABLE "transporters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"totp_secret" text,
	"two_factor_enabled" boolean DEFAULT false NOT NULL,
	"totp_used_steps" integer[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"disabled_at" timestamp (3) with time zone,
	CONSTRAINT "transporters_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "driver_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"bus_id" uuid NOT NULL,
	"secret" text NOT NULL,
	"issued_by" uuid,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "driver_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_id" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "driver_sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"school_id" uuid,
	"bus_id" uuid,
	"transporter_id" uuid,
	"text" text NOT NULL,
	"category" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "buses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"number" text NOT NULL,
	"route_name" text NOT NULL,
	"capacity" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"last_heard_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "schools" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"timezone" text NOT NULL,
	"search_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "students" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"bus_id" uuid NOT NULL,
	"name" text NOT NULL,
	"class_section" text NOT NULL,
	"stop_name" text NOT NULL,
	"stop_order" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"search_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "failure_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "store_info" (
	"format_version" integer NOT NULL,
	"secret_fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "actions" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"action" text NOT NULL,
	"student_id" uuid,
	"mark_id" uuid,
	"outcome" text NOT NULL,
	"reason" text,
	"tapped_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "actions_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "marks" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"marked_at" timestamp (3) with time zone NOT NULL,
	"tapped_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"undone" boolean DEFAULT false NOT NULL,
	CONSTRAINT "marks_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "trip_riders" (
	"trip_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"name" text NOT NULL,
	"class_section" text NOT NULL,
	"stop_name" text NOT NULL,
	"stop_order" integer NOT NULL,
	CONSTRAINT "trip_riders_trip_id_student_id_pk" PRIMARY KEY("trip_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"bus_id" uuid NOT NULL,
	"date" date NOT NULL,
	"direction" text NOT NULL,
	"state" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"bus_checked_at" timestamp (3) with time zone,
	"session_id" uuid NOT NULL,
	"bus_number" text NOT NULL,
	"route_name" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_transporter_id_transporters_id_fk" FOREIGN KEY ("transporter_id") REFERENCES "public"."transporters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "enrolments_transporter_id_transporters_id_fk" FOREIGN KEY ("transporter_id") REFERENCES "public"."transporters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "enrolments_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_transporter_id_transporters_id_fk" FOREIGN KEY ("transporter_id") REFERENCES "public"."transporters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transporter_schools" ADD CONSTRAINT "transporter_schools_transporter_id_transporters_id_fk" FOREIGN KEY ("transporter_id") REFERENCES "public"."transporters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transporter_schools" ADD CONSTRAINT "transporter_schools_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_codes" ADD CONSTRAINT "driver_codes_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_codes" ADD CONSTRAINT "driver_codes_issued_by_transporters_id_fk" FOREIGN KEY ("issued_by") REFERENCES "public"."transporters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_sessions" ADD CONSTRAINT "driver_sessions_code_id_driver_codes_id_fk" FOREIGN KEY ("code_id") REFERENCES "public"."driver_codes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_transporter_id_transporters_id_fk" FOREIGN KEY ("transporter_id") REFERENCES "public"."transporters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buses" ADD CONSTRAINT "buses_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "actions" ADD CONSTRAINT "actions_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_rider" FOREIGN KEY ("trip_id","student_id") REFERENCES "public"."trip_riders"("trip_id","student_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_riders" ADD CONSTRAINT "trip_riders_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_riders" ADD CONSTRAINT "trip_riders_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_session_id_driver_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."driver_sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "guesses_of_email" ON "guesses" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_of_transporter" ON "sessions" USING btree ("transporter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "driver_codes_one_active" ON "driver_codes" USING btree ("bus_id") WHERE "driver_codes"."revoked_at" is null;--> statement-breakpoint
CREATE INDEX "driver_sessions_of_code" ON "driver_sessions" USING btree ("code_id");--> statement-breakpoint
CREATE UNIQUE INDEX "buses_number" ON "buses" USING btree ("school_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "schools_code" ON "schools" USING btree (lower("code"));--> statement-breakpoint
CREATE UNIQUE INDEX "students_external_id" ON "students" USING btree ("school_id","external_id");--> statement-breakpoint
CREATE INDEX "students_on_bus" ON "students" USING btree ("bus_id") WHERE "students"."active";--> statement-breakpoint
CREATE INDEX "actions_late" ON "actions" USING btree ("received_at") WHERE reason in ('trip_ended', 'trip_cancelled');--> statement-breakpoint
CREATE UNIQUE INDEX "marks_one_standing" ON "marks" USING btree ("trip_id","student_id","kind") WHERE not "marks"."undone";--> statement-breakpoint
CREATE INDEX "marks_latest_of_child" ON "marks" USING btree (date_trunc('week', marked_at at time zone 'UTC'),"student_id","marked_at");--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_per_run" ON "trips" USING btree ("bus_id","date","direction") WHERE "trips"."state" <> 'void';--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_open" ON "trips" USING btree ("bus_id") WHERE "trips"."state" = 'in_progress';--> statement-breakpoint
CREATE INDEX "trips_by_date" ON "trips" USING btree ("bus_id","date");--> statement-breakpoint
CREATE INDEX "trips_by_end" ON "trips" USING btree ("bus_id","ended_at") WHERE "trips"."ended_at" is not null;