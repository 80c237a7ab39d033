package notesync

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"inkfold/server/internal/database"
)

// errPreconditionFailed means that a condition of writeStatement was false, so it wrote nothing.
var errPreconditionFailed = errors.New("a precondition of the write failed")

// writeStatement is one transaction. It allocates sequence numbers under the user's row lock, so
// writes commit in sequence number order and a pull never skips one.
//
// Its subqueries see the database as of the statement's start. The first one therefore detects a
// write that committed while this one waited for the lock, which the check of the bases cannot see.
const writeStatement = `
	WITH locked_user AS (
		UPDATE users SET sequence_number = sequence_number + @count
		WHERE id = @userID
			AND sequence_number = (SELECT sequence_number FROM users WHERE id = @userID)
			AND @generation = (SELECT database_generation FROM server_state)
			AND NOT EXISTS (
				SELECT FROM unnest(CAST(@noteIDs AS text[]), CAST(@bases AS bigint[])) AS operation (note_id, base)
				WHERE base <> (SELECT sequence_number FROM notes WHERE user_id = @userID AND id = note_id::uuid)
			)
		RETURNING id AS user_id, sequence_number AS last_sequence_number
	), operations AS (
		SELECT user_id,
			generate_series(last_sequence_number - @count + 1, last_sequence_number) AS sequence_number,
			unnest(CAST(@operationIDs AS text[])) AS operation_id,
			unnest(CAST(@noteIDs AS text[])) AS note_id,
			unnest(CAST(@versions AS bigint[])) AS version,
			unnest(CAST(@updateTimes AS bigint[])) AS updated_at,
			unnest(CAST(@deviceIDs AS text[])) AS device_id,
			unnest(CAST(@snapshots AS text[])) AS snapshot,
			unnest(CAST(@trashFlags AS boolean[])) AS is_trashed,
			unnest(CAST(@mediaIDs AS jsonb[])) AS media_ids
		FROM locked_user
	), written_notes AS (
		INSERT INTO notes (user_id, id, sequence_number, version, updated_at, device_id,
			snapshot, snapshot_bytes, media_ids, trash_received_at, accepted_operations)
		SELECT user_id, note_id::uuid, sequence_number, version, updated_at, device_id,
			nullif(snapshot, 'null')::json, octet_length(snapshot), media_ids,
			CASE WHEN is_trashed THEN CAST(@now AS timestamptz) END,
			jsonb_build_object(device_id, jsonb_build_object('id', operation_id, 'sequenceNumber', sequence_number))
		FROM operations
		ON CONFLICT (user_id, id) DO UPDATE SET
			sequence_number = excluded.sequence_number, version = excluded.version,
			updated_at = excluded.updated_at, device_id = excluded.device_id,
			snapshot = excluded.snapshot, snapshot_bytes = excluded.snapshot_bytes, media_ids = excluded.media_ids,
			trash_received_at = CASE
				WHEN excluded.trash_received_at IS NOT NULL AND notes.snapshot->>'trashedAt' = excluded.snapshot->>'trashedAt'
				THEN coalesce(notes.trash_received_at, excluded.trash_received_at)
				ELSE excluded.trash_received_at
			END,
			accepted_operations = notes.accepted_operations || excluded.accepted_operations
	)
	SELECT last_sequence_number FROM locked_user`

// writeNotes stores all operations under consecutive sequence numbers and returns the last number.
func writeNotes(db *gorm.DB, userID, generation string, operations []Operation) (int64, error) {
	generationID, err := uuid.Parse(generation)
	if err != nil {
		return 0, errPreconditionFailed
	}
	var lastSequenceNumber int64
	err = db.Raw(writeStatement, map[string]any{
		"userID":       userID,
		"generation":   generationID,
		"now":          db.NowFunc(),
		"count":        len(operations),
		"operationIDs": toColumn(operations, func(o Operation) string { return o.ID }),
		"bases":        toColumn(operations, func(o Operation) int64 { return o.BaseSequenceNumber }),
		"noteIDs":      toNoteIDColumn(operations),
		"versions":     toColumn(operations, func(o Operation) int64 { return o.Note.Version }),
		"updateTimes":  toColumn(operations, func(o Operation) int64 { return o.Note.UpdatedAt }),
		"deviceIDs":    toColumn(operations, func(o Operation) string { return o.Note.DeviceID }),
		"snapshots":    toColumn(operations, func(o Operation) string { return o.Note.Snapshot }),
		"trashFlags":   toColumn(operations, func(o Operation) bool { return o.IsTrashed }),
		"mediaIDs":     toColumn(operations, func(o Operation) any { return o.MediaIDs }),
	}).Row().Scan(&lastSequenceNumber)
	if errors.Is(err, sql.ErrNoRows) {
		return 0, errPreconditionFailed
	}
	if err != nil {
		return 0, fmt.Errorf("store %d notes of user %s: %w", len(operations), userID, err)
	}
	return lastSequenceNumber, nil
}

// toColumn returns one value per operation as an array parameter.
func toColumn[Value any](operations []Operation, getValue func(Operation) Value) any {
	values := make([]Value, len(operations))
	for index, operation := range operations {
		values[index] = getValue(operation)
	}
	return database.ToArray(values)
}

func toNoteIDColumn(operations []Operation) any {
	return toColumn(operations, func(o Operation) string { return o.Note.ID })
}
