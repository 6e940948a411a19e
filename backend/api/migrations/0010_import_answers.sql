CREATE TABLE "import_answers" (
	"school_id" uuid NOT NULL,
	"question" text NOT NULL,
	"answer" text NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "import_answers_school_id_question_pk" PRIMARY KEY("school_id","question")
);
--> statement-breakpoint
ALTER TABLE "buses" ADD COLUMN "phone" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "buses" ADD COLUMN "hand_edits" text[];--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "hand_edits" text[];--> statement-breakpoint
ALTER TABLE "import_answers" ADD CONSTRAINT "import_answers_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;