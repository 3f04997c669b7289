-- Up Migration

ALTER TYPE report_target_type ADD VALUE 'tournament';

-- Down Migration

-- PostgreSQL cannot remove a value from an enum, so the type is replaced.
DELETE FROM reports WHERE target_type = 'tournament';
ALTER TYPE report_target_type RENAME TO report_target_type_with_tournament;
CREATE TYPE report_target_type AS ENUM ('user', 'message', 'team', 'match');
ALTER TABLE reports ALTER COLUMN target_type TYPE report_target_type USING target_type::text::report_target_type;
DROP TYPE report_target_type_with_tournament;
