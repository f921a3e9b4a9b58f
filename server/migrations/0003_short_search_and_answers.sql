-- Every piece of one or two characters, for searches too short for the trigram index.
CREATE FUNCTION short_parts(text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 500 AS $$
	SELECT array_agg(substr($1, start, size)) FROM generate_series(1, length($1)) start, generate_series(1, 2) size
$$;
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD COLUMN "ad_id" uuid;--> statement-breakpoint
CREATE INDEX "idempotency_keys_ad" ON "idempotency_keys" USING btree ("ad_id");--> statement-breakpoint
CREATE INDEX "users_short_search" ON "users" USING gin (short_parts(email)) WITH (fastupdate=off);
