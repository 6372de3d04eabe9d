CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"display_name" text NOT NULL,
	"folded_name" text NOT NULL,
	"avatar_key" text,
	"home_region" text,
	"home_lat" double precision,
	"home_lng" double precision,
	"club_id" uuid,
	"catch_count" integer DEFAULT 0 NOT NULL,
	"pro_until" timestamp (3) with time zone,
	"pro_grant_until" timestamp (3) with time zone,
	"role" text DEFAULT 'angler' NOT NULL,
	"banned_until" timestamp (3) with time zone,
	"ban_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_catch_count" CHECK ("users"."catch_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id"),
	CONSTRAINT "follows_not_self" CHECK ("follows"."follower_id" <> "follows"."followee_id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"product" text NOT NULL,
	"provider" text NOT NULL,
	"transaction_id" text NOT NULL,
	"subscription_id" text NOT NULL,
	"replaces" text,
	"status" text NOT NULL,
	"period_end" timestamp (3) with time zone NOT NULL,
	"stated_at" timestamp (3) with time zone NOT NULL,
	"recheck_at" timestamp (3) with time zone,
	CONSTRAINT "purchases_provider_transactionId_unique" UNIQUE("provider","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "sandbox_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"subscription_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"product" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "catches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"water_id" uuid,
	"species" text NOT NULL,
	"length_cm" double precision,
	"weight_kg" double precision,
	"caught_at" timestamp (3) with time zone NOT NULL,
	"method" text,
	"bait" text,
	"notes" text,
	"lat" double precision,
	"lng" double precision,
	"spot_public" boolean DEFAULT false NOT NULL,
	"visibility" text DEFAULT 'public' NOT NULL,
	"status" text DEFAULT 'published' NOT NULL,
	"hidden_reason" text,
	"photo_keys" text[] NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "catches_private_spot" CHECK (not ("catches"."spot_public" and "catches"."visibility" = 'private')),
	CONSTRAINT "catches_photos" CHECK (cardinality("catches"."photo_keys") between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "deleted_catches" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"club_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_id" uuid,
	"text" text,
	"photo_key" text,
	"mention_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"hidden_reason" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_messages_clubId_sequence_unique" UNIQUE("club_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"region" text NOT NULL,
	"folded" text NOT NULL,
	"member_count" integer DEFAULT 0 NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "clubs_folded_region_unique" UNIQUE("folded","region")
);
--> statement-breakpoint
CREATE TABLE "catch_counts" (
	"water" text NOT NULL,
	"species" text NOT NULL,
	"facet" text NOT NULL,
	"value" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "catch_counts_water_species_facet_value_pk" PRIMARY KEY("water","species","facet","value")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"screenshot_key" text,
	"device" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forum_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"hidden_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forum_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" text NOT NULL,
	"author_id" uuid,
	"title" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"hidden_reason" text,
	"last_post_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gauge_averages" (
	"gauge_id" text NOT NULL,
	"month" integer NOT NULL,
	"mean_level_cm" double precision NOT NULL,
	"first_year" integer NOT NULL,
	"last_year" integer NOT NULL,
	CONSTRAINT "gauge_averages_gauge_id_month_pk" PRIMARY KEY("gauge_id","month")
);
--> statement-breakpoint
CREATE TABLE "gauge_days" (
	"gauge_id" text NOT NULL,
	"day" date NOT NULL,
	"mean_level_cm" double precision NOT NULL,
	"hours" integer NOT NULL,
	CONSTRAINT "gauge_days_gauge_id_day_pk" PRIMARY KEY("gauge_id","day")
);
--> statement-breakpoint
CREATE TABLE "gauge_readings" (
	"gauge_id" text NOT NULL,
	"measured_at" timestamp (3) with time zone NOT NULL,
	"level_cm" double precision,
	"water_temp_c" double precision,
	CONSTRAINT "gauge_readings_gauge_id_measured_at_pk" PRIMARY KEY("gauge_id","measured_at")
);
--> statement-breakpoint
CREATE TABLE "gauges" (
	"id" text PRIMARY KEY NOT NULL,
	"water_name" text,
	"lat" double precision,
	"lng" double precision,
	"sample" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text,
	"ref_id" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_targetId_targetType_reporterId_unique" UNIQUE("target_id","target_type","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "muted_notifications" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	CONSTRAINT "muted_notifications_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_once" UNIQUE("actor_id","source_id","type","user_id")
);
--> statement-breakpoint
CREATE TABLE "push_registrations" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"name" text NOT NULL,
	"payload" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"run_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_values" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"catch_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"hidden_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"catch_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "likes_catch_id_user_id_pk" PRIMARY KEY("catch_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"water_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"hidden_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_authorId_waterId_unique" UNIQUE("author_id","water_id"),
	CONSTRAINT "reviews_stars" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "saved_waters" (
	"user_id" uuid NOT NULL,
	"water_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_waters_user_id_water_id_pk" PRIMARY KEY("user_id","water_id")
);
--> statement-breakpoint
CREATE TABLE "water_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"water_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"key" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"hidden_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "water_photos_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "waters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"folded" text NOT NULL,
	"type" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"region" text NOT NULL,
	"gauge_id" text,
	"credit" text,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "undated_weather_files" (
	"digest" text PRIMARY KEY NOT NULL,
	"first_imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weather_points" (
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"sample" boolean NOT NULL,
	"name" text,
	"credit" text,
	"as_of" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"digest" text NOT NULL,
	"series" jsonb NOT NULL,
	CONSTRAINT "weather_points_lat_lng_sample_pk" PRIMARY KEY("lat","lng","sample")
);
--> statement-breakpoint
CREATE TABLE "weather_refresh" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"running" boolean NOT NULL,
	"failed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sandbox_orders" ADD CONSTRAINT "sandbox_orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catches" ADD CONSTRAINT "catches_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catches" ADD CONSTRAINT "catches_water_id_waters_id_fk" FOREIGN KEY ("water_id") REFERENCES "public"."waters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_photo_key_media_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."media"("key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_posts" ADD CONSTRAINT "forum_posts_thread_id_forum_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."forum_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_posts" ADD CONSTRAINT "forum_posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_threads" ADD CONSTRAINT "forum_threads_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_notifications" ADD CONSTRAINT "muted_notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_registrations" ADD CONSTRAINT "push_registrations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_catch_id_catches_id_fk" FOREIGN KEY ("catch_id") REFERENCES "public"."catches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_catch_id_catches_id_fk" FOREIGN KEY ("catch_id") REFERENCES "public"."catches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_water_id_waters_id_fk" FOREIGN KEY ("water_id") REFERENCES "public"."waters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_waters" ADD CONSTRAINT "saved_waters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_waters" ADD CONSTRAINT "saved_waters_water_id_waters_id_fk" FOREIGN KEY ("water_id") REFERENCES "public"."waters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_photos" ADD CONSTRAINT "water_photos_water_id_waters_id_fk" FOREIGN KEY ("water_id") REFERENCES "public"."waters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_photos" ADD CONSTRAINT "water_photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_club_id_index" ON "users" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "users_home_lat_home_lng_index" ON "users" USING btree ("home_lat","home_lng");--> statement-breakpoint
CREATE INDEX "users_folded_name_trigrams" ON "users" USING gin ("folded_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "follows_followee_id_follower_id_index" ON "follows" USING btree ("followee_id","follower_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_subscription_id_index" ON "purchases" USING btree ("subscription_id");--> statement-breakpoint
CREATE INDEX "purchases_replaces_index" ON "purchases" USING btree ("replaces");--> statement-breakpoint
CREATE INDEX "purchases_recheck_at_index" ON "purchases" USING btree ("recheck_at");--> statement-breakpoint
CREATE INDEX "purchases_period_end_index" ON "purchases" USING btree ("period_end") WHERE "purchases"."status" = 'active';--> statement-breakpoint
CREATE INDEX "sandbox_orders_user_id_expires_at_index" ON "sandbox_orders" USING btree ("user_id","expires_at");--> statement-breakpoint
CREATE INDEX "catches_owner_id_caught_at_id_index" ON "catches" USING btree ("owner_id","caught_at","id");--> statement-breakpoint
CREATE INDEX "catches_owner_id_created_at_id_index" ON "catches" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "catches_created_at_id_owner_id_index" ON "catches" USING btree ("created_at","id","owner_id");--> statement-breakpoint
CREATE INDEX "catches_water_id_caught_at_id_index" ON "catches" USING btree ("water_id","caught_at","id");--> statement-breakpoint
CREATE INDEX "chat_messages_sender_id_index" ON "chat_messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "chat_messages_photo_key_index" ON "chat_messages" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "clubs_folded_trigrams" ON "clubs" USING gin ("folded" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "clubs_region_index" ON "clubs" USING btree ("region");--> statement-breakpoint
CREATE INDEX "catch_counts_water_species_facet_count_index" ON "catch_counts" USING btree ("water","species","facet","count");--> statement-breakpoint
CREATE INDEX "catch_counts_emptied" ON "catch_counts" USING btree ("count") WHERE "catch_counts"."count" = 0;--> statement-breakpoint
CREATE INDEX "feedback_created_at_id_index" ON "feedback" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "forum_posts_thread_id_created_at_id_index" ON "forum_posts" USING btree ("thread_id","created_at","id");--> statement-breakpoint
CREATE INDEX "forum_posts_author_id_index" ON "forum_posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "forum_threads_category_last_post_at_id_index" ON "forum_threads" USING btree ("category","last_post_at","id");--> statement-breakpoint
CREATE INDEX "forum_threads_author_id_index" ON "forum_threads" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_ref_id_index" ON "media" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "media_unattached" ON "media" USING btree ("created_at") WHERE "media"."purpose" is null;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "reports_state_created_at_id_index" ON "reports" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id","ref_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "jobs_run_at_index" ON "jobs" USING btree ("run_at");--> statement-breakpoint
CREATE INDEX "comments_catch_id_created_at_id_index" ON "comments" USING btree ("catch_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "likes_user_id_index" ON "likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reviews_water_id_created_at_id_index" ON "reviews" USING btree ("water_id","created_at","id");--> statement-breakpoint
CREATE INDEX "water_photos_water_id_created_at_id_index" ON "water_photos" USING btree ("water_id","created_at","id");--> statement-breakpoint
CREATE INDEX "water_photos_uploader_id_index" ON "water_photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "waters_folded_index" ON "waters" USING btree ("folded");--> statement-breakpoint
CREATE INDEX "waters_lat_lng_index" ON "waters" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "waters_folded_trigrams" ON "waters" USING gin ("folded" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "weather_points_as_of_index" ON "weather_points" USING btree ("as_of");