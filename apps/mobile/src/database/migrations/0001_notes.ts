export const CREATE_NOTE_TABLES = `
CREATE TABLE device_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

CREATE TABLE notes (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  state TEXT NOT NULL,
  is_pinned INTEGER NOT NULL,
  has_reminder INTEGER NOT NULL,
  colour_index INTEGER NOT NULL,
  title_sort_key TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  trashed_at INTEGER
) STRICT;
CREATE INDEX notes_by_list_order ON notes (state, is_pinned DESC, updated_at DESC);
CREATE INDEX notes_by_updated_at ON notes (updated_at DESC);
CREATE INDEX notes_by_created_at ON notes (created_at);
CREATE INDEX notes_by_title ON notes (title_sort_key, updated_at DESC);
CREATE INDEX notes_by_colour ON notes (colour_index, updated_at DESC);
CREATE INDEX notes_with_reminder ON notes (updated_at DESC) WHERE has_reminder;

CREATE TABLE note_contents (
  note_row_id INTEGER PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
  preview TEXT NOT NULL,
  snapshot TEXT NOT NULL
) STRICT;

CREATE TABLE tags (
  id INTEGER PRIMARY KEY,
  key TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  category TEXT,
  source TEXT NOT NULL
) STRICT;

CREATE TABLE note_tags (
  note_row_id INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
  tag_id INTEGER NOT NULL REFERENCES tags,
  listed_state TEXT,
  PRIMARY KEY (note_row_id, tag_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX note_tags_by_tag ON note_tags (tag_id, listed_state);

CREATE TABLE search_texts (
  note_row_id INTEGER PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
  normalized_text TEXT NOT NULL,
  display_text TEXT NOT NULL
) STRICT;

CREATE VIRTUAL TABLE search_index USING fts5 (
  normalized_text,
  content = 'search_texts',
  content_rowid = 'note_row_id',
  tokenize = 'trigram case_sensitive 1',
  -- Without positions the index is a fifth of the size.
  detail = none,
  columnsize = 0
);
-- Merging segments less often speeds up a first sync, an import and a restore.
INSERT INTO search_index (search_index, rank) VALUES ('automerge', 16);
CREATE TRIGGER search_texts_inserted AFTER INSERT ON search_texts BEGIN
  INSERT INTO search_index (rowid, normalized_text) VALUES (new.note_row_id, new.normalized_text);
END;
CREATE TRIGGER search_texts_updated AFTER UPDATE ON search_texts BEGIN
  INSERT INTO search_index (search_index, rowid, normalized_text)
    VALUES ('delete', old.note_row_id, old.normalized_text);
  INSERT INTO search_index (rowid, normalized_text) VALUES (new.note_row_id, new.normalized_text);
END;
CREATE TRIGGER search_texts_deleted AFTER DELETE ON search_texts BEGIN
  INSERT INTO search_index (search_index, rowid, normalized_text)
    VALUES ('delete', old.note_row_id, old.normalized_text);
END;
`;
