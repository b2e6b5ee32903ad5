-- Up Migration
CREATE TABLE feedback (
  id text PRIMARY KEY,
  category text NOT NULL,
  message text NOT NULL,
  app_version text NOT NULL,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration
DROP TABLE feedback;
