-- Up Migration

-- One row per running graphile-worker pool, whose id is the locked_by of the jobs that it runs.
CREATE TABLE job_worker_pools (
  id text PRIMARY KEY,
  last_heartbeat_at timestamptz(3) NOT NULL
);

-- Down Migration

DROP TABLE job_worker_pools;
