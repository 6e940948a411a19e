DROP INDEX "trips_watched";--> statement-breakpoint
ALTER TABLE "schools" ADD COLUMN "longest_trip_minutes" integer;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "lasted_minutes" integer;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "flags_stale" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "trips" SET "flags_stale" = true WHERE "watch" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ALTER COLUMN "flags_stale" SET DEFAULT true;--> statement-breakpoint
CREATE INDEX "flags_open_on_bus" ON "flags" USING btree ("bus_id","kind") WHERE "flags"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "trips_stale" ON "trips" USING btree ("bus_id","date") WHERE "trips"."flags_stale";--> statement-breakpoint
ALTER TABLE "trips" DROP COLUMN "watch";--> statement-breakpoint
UPDATE "trips" SET "lasted_minutes" = round(extract(epoch FROM coalesce("end_received_at", "ended_at") - (
	SELECT min("marked_at") FROM "marks" WHERE "trip_id" = "trips"."id" AND "kind" = 'boarded' AND NOT "undone"
)) / 60) WHERE "state" = 'completed' AND "date" > (SELECT max("date") FROM "trips") - 30;
