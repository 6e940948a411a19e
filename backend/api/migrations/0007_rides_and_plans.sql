CREATE TABLE "list_changes" (
	"bus_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "list_changes_bus_id_version_pk" PRIMARY KEY("bus_id","version")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"direction" text,
	"first_day" date,
	"last_day" date,
	"weekdays" text[],
	"bus_id" uuid,
	"stop_name" text,
	"stop_order" integer,
	"late_change" jsonb,
	"rank" integer NOT NULL,
	"made_by" text NOT NULL,
	"made_at" timestamp (3) with time zone NOT NULL,
	"ended_by" text,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rides" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"direction" text NOT NULL,
	"bus_id" uuid NOT NULL,
	"stop_name" text NOT NULL,
	"stop_order" integer NOT NULL,
	"first_day" date,
	"last_day" date,
	"weekdays" text[],
	"made_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "students" ALTER COLUMN "stop_name" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "students" ALTER COLUMN "stop_order" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "students" ALTER COLUMN "pm_stop_name" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "students" ALTER COLUMN "pm_stop_order" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "medical_note" text;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "guardian_phone" text;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "met_by" text[];--> statement-breakpoint
ALTER TABLE "trip_riders" ADD COLUMN "plan" jsonb;--> statement-breakpoint
ALTER TABLE "list_changes" ADD CONSTRAINT "list_changes_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "plans_of_student" ON "plans" USING btree ("student_id",coalesce("last_day", 'infinity'));--> statement-breakpoint
CREATE INDEX "plans_on_bus" ON "plans" USING btree ("bus_id",coalesce("last_day", 'infinity'));--> statement-breakpoint
CREATE INDEX "rides_of_student" ON "rides" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "rides_on_bus" ON "rides" USING btree ("bus_id",coalesce("ended_at", 'infinity'));--> statement-breakpoint
-- Each ride lasts from the end of the one before it, or from when the child joined that bus.
WITH "listed" AS (
	SELECT "id" AS "student_id", "active", "leg".*
	FROM "students", LATERAL (VALUES
		('to_school', "bus_id", "stop_name", "stop_order", "bus_since"),
		('from_school', "pm_bus_id", "pm_stop_name", "pm_stop_order", "pm_bus_since")
	) AS "leg" ("direction", "bus_id", "stop_name", "stop_order", "since")
	WHERE "leg"."bus_id" IS NOT NULL
), "known" AS (
	SELECT "student_id", "direction", "bus_id", "stop_name", "stop_order", "since",
		CASE WHEN NOT "active" THEN timestamptz 'epoch' END AS "ended_at"
	FROM "listed" "l"
	WHERE "active" OR NOT EXISTS (
		SELECT FROM "former_rides" "f"
		WHERE ("f"."bus_id", "f"."direction", "f"."student_id") = ("l"."bus_id", "l"."direction", "l"."student_id"))
	UNION ALL
	SELECT "student_id", "direction", "bus_id", "f"."stop_name", "f"."stop_order",
		CASE WHEN "since" < "until" THEN "since" END, "until"
	FROM "former_rides" "f" LEFT JOIN "listed" USING ("student_id", "direction", "bus_id")
)
INSERT INTO "rides" ("student_id", "direction", "bus_id", "stop_name", "stop_order", "made_at", "ended_at")
SELECT "student_id", "direction", "bus_id", "stop_name", "stop_order",
	greatest("since", lag("ended_at") OVER (PARTITION BY "student_id", "direction" ORDER BY "ended_at")),
	"ended_at"
FROM "known";--> statement-breakpoint
INSERT INTO "list_changes" ("bus_id", "version", "at")
SELECT "bus_id", "version", min("until") FROM "former_rides" GROUP BY "bus_id", "version";
