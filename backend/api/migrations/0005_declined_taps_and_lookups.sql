ALTER TABLE "actions" ADD COLUMN "declined_by" uuid;--> statement-breakpoint
CREATE INDEX "former_rides_by_time" ON "former_rides" USING btree ("bus_id","until");--> statement-breakpoint
CREATE INDEX "marks_undone" ON "marks" USING btree ("trip_id") WHERE "marks"."undone";