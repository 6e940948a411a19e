CREATE TABLE "corrections" (
	"school_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"line" integer NOT NULL,
	"bus_id" uuid NOT NULL,
	"bus_version" bigint NOT NULL,
	"date" date NOT NULL,
	"direction" text NOT NULL,
	"trip_id" uuid,
	"rider_id" uuid,
	"child_id" uuid,
	"finding" text NOT NULL,
	"was" text,
	"flag" text,
	"closes" text,
	"note" text,
	"transporter_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "corrections_school_id_id_line_pk" PRIMARY KEY("school_id","id","line")
);
--> statement-breakpoint
DROP INDEX "actions_late";--> statement-breakpoint
DROP INDEX "marks_latest_of_child";--> statement-breakpoint
DROP INDEX "trips_by_end";--> statement-breakpoint
ALTER TABLE "actions" ADD COLUMN "review" text;--> statement-breakpoint
ALTER TABLE "actions" ADD COLUMN "place" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_riders" ADD COLUMN "matched_to" uuid;--> statement-breakpoint
ALTER TABLE "trip_riders" ADD COLUMN "date" date;--> statement-breakpoint
UPDATE "trip_riders" SET "date" = "trips"."date" FROM "trips" WHERE "trips"."id" = "trip_id";--> statement-breakpoint
ALTER TABLE "trip_riders" ALTER COLUMN "date" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "watch" text DEFAULT 'all';--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "predates_flags" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "actions" SET "review" = 'expired'
	WHERE "reason" IN ('trip_ended', 'trip_cancelled') AND "received_at" < now() - interval '24 hours';--> statement-breakpoint
UPDATE "trips" SET "predates_flags" = true, "watch" = (
	SELECT 'all' FROM "actions"
	WHERE "trip_id" = "trips"."id" AND "reason" IN ('trip_ended', 'trip_cancelled') AND "review" IS NULL LIMIT 1
) WHERE "ended_at" < now() - interval '24 hours';--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_transporter_id_transporters_id_fk" FOREIGN KEY ("transporter_id") REFERENCES "public"."transporters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "corrections_by_date" ON "corrections" USING btree ("school_id","date");--> statement-breakpoint
CREATE INDEX "corrections_by_time" ON "corrections" USING btree ("school_id","at");--> statement-breakpoint
CREATE INDEX "corrections_of_trip" ON "corrections" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "actions_awaiting_review" ON "actions" USING btree ("trip_id") WHERE (review = 'disputed'
  or (review is null and reason in ('trip_ended', 'trip_cancelled', 'already_dropped', 'already_left')));--> statement-breakpoint
CREATE INDEX "trip_riders_by_day" ON "trip_riders" USING btree ("date",(case when guest then matched_to else student_id end));--> statement-breakpoint
CREATE INDEX "trip_riders_guests" ON "trip_riders" USING btree ("trip_id") WHERE "trip_riders"."guest";--> statement-breakpoint
CREATE INDEX "trips_watched" ON "trips" USING btree ("bus_id","watch","date") WHERE "trips"."watch" is not null;