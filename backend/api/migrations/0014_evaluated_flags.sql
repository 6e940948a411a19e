DROP INDEX "trips_watched";--> statement-breakpoint
ALTER TABLE "schools" ADD COLUMN "longest_trip_minutes" integer;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "lasted_minutes" integer;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "flags_stale" boolean DEFAULT true NOT NULL;--> statement-breakpoint
CREATE INDEX "flags_open_on_bus" ON "flags" USING btree ("bus_id","kind") WHERE "flags"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "trips_stale" ON "trips" USING btree ("bus_id","date") WHERE "trips"."flags_stale";