export const CREATE_HISTORY_TABLES = `
CREATE TABLE note_versions (
  id INTEGER PRIMARY KEY,
  note_id TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
  reason TEXT NOT NULL,
  replaced_at INTEGER NOT NULL,
  excerpt TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;
CREATE INDEX note_versions_by_note ON note_versions (note_id);
CREATE INDEX note_versions_by_replaced_at ON note_versions (replaced_at);
`;
