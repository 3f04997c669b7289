-- Up Migration

CREATE TYPE report_target_type AS ENUM ('user', 'message', 'team', 'match');
CREATE TYPE report_reason AS ENUM ('abuse', 'inappropriate', 'spam', 'impersonation', 'false_result', 'other');

-- A report refers to its target and copies none of its content, so deleting an account leaves no text here.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  target_type report_target_type NOT NULL,
  target_id uuid NOT NULL,
  reason report_reason NOT NULL,
  details text,
  created_at timestamptz(3) NOT NULL,
  resolved_at timestamptz(3)
);
CREATE UNIQUE INDEX reports_open_index ON reports (target_id, target_type, reporter_id) WHERE resolved_at IS NULL;
CREATE INDEX reports_reporter_index ON reports (reporter_id, created_at);

-- The players who may choose "I didn't play". It is written at kick-off, so that ending a connection or leaving a team
-- after a defeat does not create that right.
CREATE TABLE stranger_listings (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  recorder_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (match_id, user_id)
);

-- Down Migration

DROP TABLE stranger_listings, reports;
DROP TYPE report_target_type, report_reason;
