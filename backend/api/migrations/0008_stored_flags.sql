CREATE TABLE "carry_overs" (
	"school_id" uuid PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "flags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"school_id" uuid NOT NULL,
	"date" date NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	"level" text NOT NULL,
	"day_level" text NOT NULL,
	"bus_id" uuid NOT NULL,
	"direction" text NOT NULL,
	"trip_id" uuid,
	"rider_id" uuid,
	"child_id" uuid,
	"since" timestamp (3) with time zone NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"raised_at" timestamp (3) with time zone NOT NULL,
	"carried_over" boolean DEFAULT false NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	"acknowledged_by" uuid,
	"closed_at" timestamp (3) with time zone,
	"closed_by" uuid,
	"closed_why" text
);
--> statement-breakpoint
ALTER TABLE "carry_overs" ADD CONSTRAINT "carry_overs_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_child_id_students_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_acknowledged_by_transporters_id_fk" FOREIGN KEY ("acknowledged_by") REFERENCES "public"."transporters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_closed_by_transporters_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."transporters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "flags_open" ON "flags" USING btree ("school_id","date","key") WHERE "flags"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "flags_by_closing" ON "flags" USING btree ("school_id","closed_at");--> statement-breakpoint
CREATE INDEX "flags_of_trip" ON "flags" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "flags_of_child" ON "flags" USING btree ("child_id");--> statement-breakpoint
INSERT INTO "carry_overs" ("school_id") SELECT "id" FROM "schools";
