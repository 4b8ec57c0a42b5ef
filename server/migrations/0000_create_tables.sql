CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"alias" text NOT NULL,
	"is_leaderboard_member" boolean DEFAULT false NOT NULL,
	"sync_sequence" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "duels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"challenger_id" uuid NOT NULL,
	"opponent_id" uuid,
	"invite_code" text,
	"is_accepted" boolean DEFAULT false NOT NULL,
	"is_declined" boolean DEFAULT false NOT NULL,
	"challenger_attempt_id" uuid,
	"challenger_jumps" integer,
	"opponent_attempt_id" uuid,
	"opponent_jumps" integer,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "game_players" (
	"platform" text NOT NULL,
	"player_id" text NOT NULL,
	"account_id" uuid NOT NULL,
	CONSTRAINT "game_players_platform_player_id_pk" PRIMARY KEY("platform","player_id")
);
--> statement-breakpoint
CREATE TABLE "board_entries" (
	"account_id" uuid NOT NULL,
	"board_key" text NOT NULL,
	"value" integer NOT NULL,
	CONSTRAINT "board_entries_account_id_board_key_pk" PRIMARY KEY("account_id","board_key")
);
--> statement-breakpoint
CREATE TABLE "board_histograms" (
	"board_key" text NOT NULL,
	"value" integer NOT NULL,
	"account_count" integer NOT NULL,
	CONSTRAINT "board_histograms_board_key_value_pk" PRIMARY KEY("board_key","value")
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"account_id" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"local_date" date,
	"jumps" integer NOT NULL,
	"speed_score" integer NOT NULL,
	CONSTRAINT "scores_account_id_workout_id_pk" PRIMARY KEY("account_id","workout_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"duel_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"is_acknowledged" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"account_id" uuid NOT NULL,
	"receipt_token" text NOT NULL,
	"entitled_until" timestamp with time zone,
	"next_check_at" timestamp with time zone NOT NULL,
	CONSTRAINT "purchases_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"account_id" uuid NOT NULL,
	"key" text NOT NULL,
	"sequence" bigint NOT NULL,
	"json" text NOT NULL,
	CONSTRAINT "sync_records_account_id_key_pk" PRIMARY KEY("account_id","key")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duels" ADD CONSTRAINT "duels_challenger_id_accounts_id_fk" FOREIGN KEY ("challenger_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duels" ADD CONSTRAINT "duels_opponent_id_accounts_id_fk" FOREIGN KEY ("opponent_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_players" ADD CONSTRAINT "game_players_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_entries" ADD CONSTRAINT "board_entries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_recipient_id_accounts_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_sender_id_accounts_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_duel_id_duels_id_fk" FOREIGN KEY ("duel_id") REFERENCES "public"."duels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "duels_challenger_id_index" ON "duels" USING btree ("challenger_id");--> statement-breakpoint
CREATE INDEX "duels_opponent_id_index" ON "duels" USING btree ("opponent_id");--> statement-breakpoint
CREATE INDEX "duels_expires_at_index" ON "duels" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "duels_invite_code_index" ON "duels" USING btree ("invite_code");--> statement-breakpoint
CREATE UNIQUE INDEX "game_players_account_id_platform_index" ON "game_players" USING btree ("account_id","platform");--> statement-breakpoint
CREATE INDEX "board_entries_board_key_value_account_id_index" ON "board_entries" USING btree ("board_key","value" DESC NULLS FIRST,"account_id");--> statement-breakpoint
CREATE INDEX "scores_account_id_local_date_index" ON "scores" USING btree ("account_id","local_date");--> statement-breakpoint
CREATE UNIQUE INDEX "notices_duel_id_recipient_id_kind_index" ON "notices" USING btree ("duel_id","recipient_id","kind");--> statement-breakpoint
CREATE INDEX "notices_recipient_id_index" ON "notices" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "notices_sender_id_index" ON "notices" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "notices_expires_at_index" ON "notices" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "purchases_account_id_index" ON "purchases" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "rate_limits_expires_at_index" ON "rate_limits" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_records_account_id_sequence_index" ON "sync_records" USING btree ("account_id","sequence");