CREATE TABLE "former_rides" (
	"bus_id" uuid NOT NULL,
	"direction" text NOT NULL,
	"student_id" uuid NOT NULL,
	"stop_name" text NOT NULL,
	"stop_order" integer NOT NULL,
	"version" bigint NOT NULL,
	"until" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "former_rides_bus_id_direction_student_id_pk" PRIMARY KEY("bus_id","direction","student_id")
);
--> statement-breakpoint
CREATE TABLE "trip_openings" (
	"bus_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"session_id" uuid NOT NULL,
	"tapped_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trip_openings_bus_id_id_pk" PRIMARY KEY("bus_id","id")
);
--> statement-breakpoint
ALTER TABLE "trip_riders" DROP CONSTRAINT "trip_riders_student_id_students_id_fk";
--> statement-breakpoint
DROP INDEX "driver_sessions_of_code";--> statement-breakpoint
DROP INDEX "trips_one_open";--> statement-breakpoint
ALTER TABLE "students" ALTER COLUMN "bus_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "driver_sessions" ADD COLUMN "last_heard_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "pm_bus_id" uuid;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "pm_stop_name" text;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "pm_stop_order" integer;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "driver_note" text;--> statement-breakpoint
ALTER TABLE "actions" ADD COLUMN "guest_name" text;--> statement-breakpoint
ALTER TABLE "actions" ADD COLUMN "marked_by" text;--> statement-breakpoint
ALTER TABLE "marks" ADD COLUMN "session_id" uuid;--> statement-breakpoint
ALTER TABLE "marks" ADD COLUMN "marked_by" text;--> statement-breakpoint
ALTER TABLE "marks" ADD COLUMN "correction_id" uuid;--> statement-breakpoint
ALTER TABLE "marks" ADD COLUMN "set_aside_by" uuid;--> statement-breakpoint
ALTER TABLE "marks" ADD COLUMN "untimed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_riders" ADD COLUMN "guest" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "resumed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "driver_name" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "bus_checked_by" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "timezone" text;--> statement-breakpoint
UPDATE "students" SET "pm_bus_id" = "bus_id", "pm_stop_name" = "stop_name", "pm_stop_order" = "stop_order",
	"search_key" = translate("search_key", U&'\0027\2018\2019\02BC`.\2010\2011\2012\2013\2014-', '');--> statement-breakpoint
UPDATE "schools" SET "search_key" = translate("search_key", U&'\0027\2018\2019\02BC`.\2010\2011\2012\2013\2014-', '');--> statement-breakpoint
UPDATE "trips" SET "timezone" = "schools"."timezone" FROM "buses", "schools"
	WHERE "buses"."id" = "trips"."bus_id" AND "schools"."id" = "buses"."school_id";--> statement-breakpoint
ALTER TABLE "students" ALTER COLUMN "pm_stop_name" SET NOT NULL, ALTER COLUMN "pm_stop_order" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ALTER COLUMN "timezone" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "former_rides" ADD CONSTRAINT "former_rides_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_rides" ADD CONSTRAINT "former_rides_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_openings" ADD CONSTRAINT "trip_openings_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "trip_openings_of_trip" ON "trip_openings" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "trip_openings_by_receipt" ON "trip_openings" USING btree ("bus_id","received_at");--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_pm_bus_id_buses_id_fk" FOREIGN KEY ("pm_bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "driver_sessions_open" ON "driver_sessions" USING btree ("code_id") WHERE "driver_sessions"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "students_on_pm_bus" ON "students" USING btree ("pm_bus_id") WHERE "students"."active";--> statement-breakpoint
CREATE INDEX "trips_open" ON "trips" USING btree ("bus_id") WHERE "trips"."state" = 'in_progress';