CREATE TABLE "password_resets" (
	"uid" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"uid" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text NOT NULL,
	"role" text DEFAULT 'member' NOT NULL,
	"diet" text NOT NULL,
	"excluded_ingredient_ids" text[] NOT NULL,
	"household_size" integer NOT NULL,
	"nutrient_defaults" jsonb NOT NULL,
	"trial_used" boolean DEFAULT false NOT NULL,
	"entitlement_period" text,
	"entitlement_expires_at" timestamp(3) with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"subscription_id" text PRIMARY KEY NOT NULL,
	"uid" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_hash" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uid" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"body" text NOT NULL,
	"tags" text[] NOT NULL,
	"linked_recipe_ids" text[] NOT NULL,
	"status" text NOT NULL,
	"published_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_state" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"ingredient_revision" integer DEFAULT 0 NOT NULL,
	"content_digest" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "editor_records" (
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"draft" jsonb,
	"is_live_edited" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "editor_records_kind_id_pk" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "ingredients" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"plural" text,
	"aliases" text[] NOT NULL,
	"aisle" text NOT NULL,
	"linked_ids" text[] NOT NULL,
	"staple" boolean NOT NULL,
	"family" boolean NOT NULL,
	"contains_meat" boolean NOT NULL,
	"contains_fish" boolean NOT NULL,
	"animal_product" boolean NOT NULL,
	"fdc_id" integer,
	"nutrients_per_100g" jsonb NOT NULL,
	"nutrients_estimated" boolean NOT NULL,
	"footprint_class" text,
	"plant" text,
	"density" double precision,
	"weights" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pictures" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_uid" uuid,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea",
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recipes" (
	"id" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"owner_uid" uuid,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"picture_id" text,
	"source_url" text,
	"prep_minutes" integer NOT NULL,
	"servings" integer NOT NULL,
	"ingredients" jsonb NOT NULL,
	"steps" jsonb NOT NULL,
	"tags" text[] NOT NULL,
	"facts" jsonb NOT NULL,
	"status" text NOT NULL,
	"published_at" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"revision" integer
);
--> statement-breakpoint
CREATE TABLE "standard_plans" (
	"diet" text NOT NULL,
	"week_start" date NOT NULL,
	"entries" jsonb NOT NULL,
	CONSTRAINT "standard_plans_diet_week_start_pk" PRIMARY KEY("diet","week_start")
);
--> statement-breakpoint
CREATE TABLE "themed_plans" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"entries" jsonb NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ticket_id" uuid NOT NULL,
	"author_uid" uuid,
	"text" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uid" uuid,
	"email" text,
	"message" text NOT NULL,
	"screenshot" "bytea",
	"app_version" text NOT NULL,
	"screen" text NOT NULL,
	"system" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_slots" (
	"uid" uuid NOT NULL,
	"week_start" date NOT NULL,
	"day" integer NOT NULL,
	"slot" text NOT NULL,
	"recipe_id" text,
	"servings" integer NOT NULL,
	"locked" boolean NOT NULL,
	"replaced" boolean NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "plan_slots_uid_week_start_day_slot_pk" PRIMARY KEY("uid","week_start","day","slot")
);
--> statement-breakpoint
CREATE TABLE "saved_recipes" (
	"uid" uuid NOT NULL,
	"recipe_id" text NOT NULL,
	"saved" boolean NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "saved_recipes_uid_recipe_id_pk" PRIMARY KEY("uid","recipe_id")
);
--> statement-breakpoint
CREATE TABLE "shopping_items" (
	"uid" uuid NOT NULL,
	"id" text NOT NULL,
	"week_start" date,
	"name" text NOT NULL,
	"quantity" double precision,
	"unit" text NOT NULL,
	"aisle" text NOT NULL,
	"checked" boolean NOT NULL,
	"manual" boolean NOT NULL,
	"removed" boolean NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "shopping_items_uid_id_pk" PRIMARY KEY("uid","id")
);
--> statement-breakpoint
CREATE TABLE "week_plans" (
	"uid" uuid NOT NULL,
	"week_start" date NOT NULL,
	"kind" text NOT NULL,
	"themed_plan_id" text,
	"generated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "week_plans_uid_week_start_pk" PRIMARY KEY("uid","week_start")
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pictures" ADD CONSTRAINT "pictures_owner_uid_profiles_uid_fk" FOREIGN KEY ("owner_uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_owner_uid_profiles_uid_fk" FOREIGN KEY ("owner_uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_picture_id_pictures_id_fk" FOREIGN KEY ("picture_id") REFERENCES "public"."pictures"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_replies" ADD CONSTRAINT "ticket_replies_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_replies" ADD CONSTRAINT "ticket_replies_author_uid_profiles_uid_fk" FOREIGN KEY ("author_uid") REFERENCES "public"."profiles"("uid") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_slots" ADD CONSTRAINT "plan_slots_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_slots" ADD CONSTRAINT "plan_slots_recipe_id_recipes_id_fk" FOREIGN KEY ("recipe_id") REFERENCES "public"."recipes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_recipes" ADD CONSTRAINT "saved_recipes_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_recipes" ADD CONSTRAINT "saved_recipes_recipe_id_recipes_id_fk" FOREIGN KEY ("recipe_id") REFERENCES "public"."recipes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_items" ADD CONSTRAINT "shopping_items_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "week_plans" ADD CONSTRAINT "week_plans_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_uid_index" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "pictures_owner_index" ON "pictures" USING btree ("owner_uid");--> statement-breakpoint
CREATE INDEX "recipes_owner_index" ON "recipes" USING btree ("owner_uid");--> statement-breakpoint
CREATE INDEX "recipes_picture_index" ON "recipes" USING btree ("picture_id");--> statement-breakpoint
CREATE INDEX "recipes_revision_index" ON "recipes" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "ticket_replies_ticket_index" ON "ticket_replies" USING btree ("ticket_id");--> statement-breakpoint
CREATE INDEX "tickets_uid_index" ON "tickets" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "tickets_status_index" ON "tickets" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "plan_slots_recipe_index" ON "plan_slots" USING btree ("recipe_id");--> statement-breakpoint
CREATE INDEX "saved_recipes_recipe_index" ON "saved_recipes" USING btree ("recipe_id");--> statement-breakpoint
CREATE INDEX "shopping_items_week_index" ON "shopping_items" USING btree ("uid","week_start");