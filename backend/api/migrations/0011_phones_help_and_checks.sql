CREATE TABLE "bus_phones" (
	"bus_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"session_id" uuid NOT NULL,
	"heard_at" timestamp (3) with time zone NOT NULL,
	"left" boolean DEFAULT false NOT NULL,
	"held" jsonb,
	"held_header" text DEFAULT '[]' NOT NULL,
	CONSTRAINT "bus_phones_bus_id_device_id_pk" PRIMARY KEY("bus_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "help_requests" (
	"bus_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"trip_id" uuid,
	"session_id" uuid NOT NULL,
	"driver_name" text,
	"driver_phone" text,
	"tapped_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "help_requests_bus_id_id_pk" PRIMARY KEY("bus_id","id")
);
--> statement-breakpoint
DROP INDEX "driver_sessions_open";--> statement-breakpoint
ALTER TABLE "schools" ADD COLUMN "office_phone" text;--> statement-breakpoint
ALTER TABLE "actions" ADD COLUMN "met_by" text;--> statement-breakpoint
ALTER TABLE "marks" ADD COLUMN "met_by" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "other_bus_checks" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "still_driving_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "switched_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "resume_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "end_received_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "driver_phone" text;--> statement-breakpoint
ALTER TABLE "bus_phones" ADD CONSTRAINT "bus_phones_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_requests" ADD CONSTRAINT "help_requests_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bus_phones_holding" ON "bus_phones" USING btree ("bus_id") WHERE "bus_phones"."held" is not null;--> statement-breakpoint
CREATE INDEX "help_requests_by_receipt" ON "help_requests" USING btree ("bus_id","received_at");--> statement-breakpoint
ALTER TABLE "driver_sessions" DROP COLUMN "last_heard_at";