ALTER TABLE "students" ADD COLUMN "bus_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "pm_bus_since" timestamp (3) with time zone;