-- Indexes the console's search by any part of an email.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
