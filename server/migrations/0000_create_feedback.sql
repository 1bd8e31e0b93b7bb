CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY NOT NULL,
	"message" text,
	"logs" text,
	"user_agent" text,
	"received_at" timestamp with time zone DEFAULT now() NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp with time zone DEFAULT now() NOT NULL,
	"delivered_at" timestamp with time zone
);
--> statement-breakpoint
CREATE INDEX "feedback_pending_index" ON "feedback" USING btree ("next_attempt_at") WHERE "feedback"."delivered_at" is null;--> statement-breakpoint
CREATE INDEX "feedback_delivered_index" ON "feedback" USING btree ("delivered_at") WHERE "feedback"."delivered_at" is not null;