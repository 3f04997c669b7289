-- Up Migration

CREATE TABLE previews (
  match_id uuid PRIMARY KEY REFERENCES matches ON DELETE CASCADE,
  -- Percentages, form, spotlights and facts. It holds ids and figures, never names.
  content jsonb NOT NULL,
  -- The hash of the format, teams and players that the preview describes. A different hash marks it as outdated.
  input_hash text NOT NULL,
  generated_at timestamptz(3) NOT NULL
);

-- Down Migration

DROP TABLE previews;
