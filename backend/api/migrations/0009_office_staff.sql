CREATE TABLE "staff_roles" (
	"account_id" uuid NOT NULL,
	"school_id" uuid
);
--> statement-breakpoint
CREATE TABLE "office_log" (
	"id" uuid PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"account_id" uuid,
	"school_id" uuid,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"student_id" uuid
);
--> statement-breakpoint
ALTER TABLE "enrolments" ALTER COLUMN "school_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "transporters" ADD COLUMN "is_transporter" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "staff_roles" ADD CONSTRAINT "staff_roles_account_id_transporters_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."transporters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_roles" ADD CONSTRAINT "staff_roles_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "office_log" ADD CONSTRAINT "office_log_account_id_transporters_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."transporters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "office_log" ADD CONSTRAINT "office_log_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "office_log" ADD CONSTRAINT "office_log_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "staff_roles_of_account" ON "staff_roles" USING btree ("account_id","school_id");--> statement-breakpoint
CREATE INDEX "office_log_of_school" ON "office_log" USING btree ("school_id","id");--> statement-breakpoint
CREATE INDEX "office_log_of_student" ON "office_log" USING btree ("student_id");