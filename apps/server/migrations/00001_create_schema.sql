-- +goose Up

-- One row. The restore procedure replaces database_generation, because a restored database
-- reuses sequence numbers that devices have already seen.
CREATE TABLE server_state (
    is_singleton        boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    database_generation uuid    NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO server_state DEFAULT VALUES;

CREATE TABLE users (
    id              uuid        PRIMARY KEY,
    email           text        NOT NULL UNIQUE,
    password_hash   text        NOT NULL,
    -- The number of the user's latest note write.
    sequence_number bigint      NOT NULL DEFAULT 0,
    created_at      timestamptz NOT NULL
);

CREATE TABLE sessions (
    id              uuid        PRIMARY KEY,
    user_id         uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    device_id       text        NOT NULL,
    device_name     text        NOT NULL,
    device_platform text        NOT NULL,
    created_at      timestamptz NOT NULL,
    last_active_at  timestamptz NOT NULL,
    UNIQUE (user_id, device_id)
);

CREATE TABLE password_resets (
    user_id    uuid        PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash  bytea       NOT NULL,
    expires_at timestamptz NOT NULL
);

-- toast_tuple_target leaves a row that fits a page uncompressed. By default a usual note would be
-- compressed on every push and decompressed on every pull.
CREATE TABLE notes (
    user_id             uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    id                  uuid    NOT NULL,
    sequence_number     bigint  NOT NULL,
    version             bigint  NOT NULL,
    -- Epoch milliseconds on the clock of the device.
    updated_at          bigint  NOT NULL,
    device_id           text    NOT NULL,
    -- NULL for a tombstone. Unlike jsonb, json keeps the text that the device sent.
    snapshot            json,
    snapshot_bytes      integer NOT NULL,
    -- When the server received the trashing; NULL outside the trash.
    trash_received_at   timestamptz,
    -- The array of media file ids that the snapshot refers to; NULL if there are none.
    media_ids           jsonb,
    -- The last accepted operation by device id.
    accepted_operations jsonb   NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, sequence_number)
) WITH (toast_tuple_target = 8160);
CREATE INDEX notes_trash_received_at_index ON notes (trash_received_at)
    WHERE trash_received_at IS NOT NULL;

CREATE TABLE media_files (
    user_id            uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    id                 uuid        NOT NULL,
    -- The upload, or the last note write that held or dropped a reference to the file.
    last_referenced_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

-- +goose Down
DROP TABLE media_files, notes, password_resets, sessions, users, server_state;
