export const CREATE_REMINDER_TABLES = `
CREATE TABLE reminder_ranges (
  note_id TEXT PRIMARY KEY REFERENCES notes (id) ON DELETE CASCADE,
  first_fire_at INTEGER NOT NULL,
  last_fire_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX reminder_ranges_by_time ON reminder_ranges (last_fire_at, first_fire_at);
`;
