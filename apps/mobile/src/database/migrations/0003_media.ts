export const CREATE_MEDIA_TABLES = `
CREATE TABLE media_files (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  status TEXT NOT NULL
);
CREATE INDEX media_files_by_status ON media_files (status);

CREATE TABLE media_references (
  media_id TEXT NOT NULL,
  note_id TEXT NOT NULL,
  PRIMARY KEY (media_id, note_id)
) WITHOUT ROWID;
CREATE INDEX media_references_by_note ON media_references (note_id);

CREATE TABLE pending_recordings (
  attachment_id TEXT PRIMARY KEY,
  note_id TEXT NOT NULL,
  is_private INTEGER NOT NULL,
  capture_path TEXT NOT NULL,
  started_at INTEGER NOT NULL
);
`;
