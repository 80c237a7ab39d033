-- +goose Up

-- When the clean-up job found that no note refers to the file; NULL while the file is in use.
ALTER TABLE media_files DROP COLUMN last_referenced_at, ADD COLUMN unreferenced_since timestamptz;

-- +goose Down
ALTER TABLE media_files DROP COLUMN unreferenced_since, ADD COLUMN last_referenced_at timestamptz NOT NULL DEFAULT now();
