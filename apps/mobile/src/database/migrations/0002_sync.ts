export const CREATE_SYNC_TABLES = `
CREATE TABLE outbox (
  note_id TEXT PRIMARY KEY,
  has_unsent_changes INTEGER NOT NULL,
  is_rejected INTEGER NOT NULL,
  operation TEXT,
  base_snapshot TEXT
) STRICT;
CREATE INDEX outbox_by_is_rejected ON outbox (is_rejected);

CREATE TABLE base_sequence_numbers (
  note_id TEXT PRIMARY KEY,
  sequence_number INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
`;
