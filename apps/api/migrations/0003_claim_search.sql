CREATE FUNCTION word_beginnings(words tsvector) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT array_to_tsvector(ARRAY(
    SELECT left(word, size)
    FROM unnest(tsvector_to_array(words)) word, generate_series(1, length(word)) size
  ))
$$;
--> statement-breakpoint
DROP INDEX "claims_search_words_index";--> statement-breakpoint
CREATE INDEX "claims_search" ON "claims" USING gin (word_beginnings(search_words)) WITH (gin_pending_list_limit=128);
--> statement-breakpoint
-- Otherwise each ANALYZE of claims would work it out for 30,000 rows.
ALTER INDEX claims_search ALTER COLUMN 1 SET STATISTICS 0;
