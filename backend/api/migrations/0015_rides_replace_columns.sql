ALTER TABLE "former_rides" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "former_rides" CASCADE;--> statement-breakpoint
ALTER TABLE "students" DROP CONSTRAINT "students_bus_id_buses_id_fk";
--> statement-breakpoint
ALTER TABLE "students" DROP CONSTRAINT "students_pm_bus_id_buses_id_fk";
--> statement-breakpoint
DROP INDEX "students_on_bus";--> statement-breakpoint
DROP INDEX "students_on_pm_bus";--> statement-breakpoint
ALTER TABLE "students" DROP COLUMN "bus_id";--> statement-breakpoint
ALTER TABLE "students" DROP COLUMN "stop_name";--> statement-breakpoint
ALTER TABLE "students" DROP COLUMN "stop_order";--> statement-breakpoint
ALTER TABLE "students" DROP COLUMN "pm_bus_id";--> statement-breakpoint
ALTER TABLE "students" DROP COLUMN "pm_stop_name";--> statement-breakpoint
ALTER TABLE "students" DROP COLUMN "pm_stop_order";--> statement-breakpoint
ALTER TABLE "students" DROP COLUMN "bus_since";--> statement-breakpoint
ALTER TABLE "students" DROP COLUMN "pm_bus_since";