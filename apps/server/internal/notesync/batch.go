package notesync

import (
	"cmp"
	"errors"
	"fmt"
	"maps"
	"time"

	"gorm.io/gorm"

	"inkfold/server/internal/database"
)

// errConcurrentWrite means that the user's notes changed between loadBatch and commit.
var errConcurrentWrite = errors.New("another write of the user committed first")

// loadBatchQuery returns the user's state once per note id, with that note if it exists. The lateral
// join makes a key lookup of each id; for "id = ANY(?)" the planner may scan all of the user's notes.
const loadBatchQuery = `
	SELECT users.sequence_number AS user_sequence_number, (SELECT database_generation FROM server_state),
		notes.id, notes.sequence_number, trash_received_at, media_ids, accepted_operations
	FROM users
	LEFT JOIN unnest(?::uuid[]) AS note_id ON true
	LEFT JOIN LATERAL (SELECT * FROM notes WHERE user_id = users.id AND id = note_id LIMIT 1) AS notes ON true
	WHERE users.id = ?`

// commitBatchStatement is one transaction. It takes the user's row lock and writes nothing unless
// the user's sequence number is still the loaded one. Writes therefore commit in sequence number
// order, and a pull never skips one.
const commitBatchStatement = `
	WITH locked_user AS (
		UPDATE users SET sequence_number = ? WHERE id = ? AND sequence_number = ? RETURNING id
	)
	INSERT INTO notes (user_id, id, sequence_number, version, updated_at, device_id,
		snapshot, snapshot_bytes, trash_received_at, media_ids, accepted_operations)
	SELECT * FROM locked_user, unnest(?::uuid[], ?::bigint[], ?::bigint[], ?::bigint[], ?::text[],
		?::json[], ?::integer[], ?::timestamptz[], ?::jsonb[], ?::jsonb[])
	ON CONFLICT (user_id, id) DO UPDATE SET
		sequence_number = excluded.sequence_number, version = excluded.version,
		updated_at = excluded.updated_at, device_id = excluded.device_id,
		snapshot = excluded.snapshot, snapshot_bytes = excluded.snapshot_bytes,
		trash_received_at = excluded.trash_received_at, media_ids = excluded.media_ids,
		accepted_operations = excluded.accepted_operations`

// noteRow is a Note with the columns that only the server uses.
type noteRow struct {
	Note

	TrashReceivedAt    *time.Time
	MediaIDs           []string                     `gorm:"serializer:json"`
	AcceptedOperations map[string]acceptedOperation `gorm:"serializer:json"`
}

// acceptedOperation lets the server answer the retry of a push whose response was lost.
type acceptedOperation struct {
	ID             string `json:"id"`
	SequenceNumber int64  `json:"sequenceNumber"`
}

// writeBatch applies operations to an in-memory copy of a user's notes. With optimistic locking, a
// push of any size takes one statement to read and one to write.
type writeBatch struct {
	db             *gorm.DB
	userID         string
	loadedState    syncState
	sequenceNumber int64
	// rows holds the loaded and the written notes by id. A loaded row lacks its content.
	rows map[string]noteRow
	// mediaIDs holds the files that the batch's notes refer to or referred to before.
	mediaIDs []string
}

func loadBatch(db *gorm.DB, userID string, operations []Operation) (*writeBatch, error) {
	var rows []struct {
		State syncState `gorm:"embedded"`
		Note  noteRow   `gorm:"embedded"`
	}
	noteIDs := toColumn(operations, func(operation Operation) string { return operation.Note.ID })
	if err := db.Raw(loadBatchQuery, noteIDs, userID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load %d notes of user %s: %w", len(operations), userID, err)
	}
	if len(rows) == 0 {
		return nil, ErrUserDeleted
	}
	state := rows[0].State
	batch := &writeBatch{db: db, userID: userID, loadedState: state, sequenceNumber: state.UserSequenceNumber, rows: map[string]noteRow{}}
	for _, row := range rows {
		if row.Note.ID != "" {
			batch.rows[row.Note.ID] = row.Note
		}
	}
	return batch, nil
}

func (b *writeBatch) applyOperation(operation Operation) Result {
	b.mediaIDs = append(b.mediaIDs, operation.MediaIDs...)
	stored, exists := b.rows[operation.Note.ID]
	if accepted := stored.AcceptedOperations[operation.Note.DeviceID]; accepted.ID == operation.ID {
		return Result{SequenceNumber: accepted.SequenceNumber}
	}
	if exists && stored.SequenceNumber != operation.BaseSequenceNumber {
		return Result{IsStale: true}
	}

	b.sequenceNumber++
	row := noteRow{Note: operation.Note, MediaIDs: operation.MediaIDs, AcceptedOperations: map[string]acceptedOperation{}}
	row.SequenceNumber = b.sequenceNumber
	maps.Copy(row.AcceptedOperations, stored.AcceptedOperations)
	row.AcceptedOperations[row.DeviceID] = acceptedOperation{ID: operation.ID, SequenceNumber: row.SequenceNumber}
	if operation.IsTrashed {
		row.TrashReceivedAt = cmp.Or(stored.TrashReceivedAt, new(b.db.NowFunc()))
	}
	b.rows[row.ID] = row
	b.mediaIDs = append(b.mediaIDs, stored.MediaIDs...)
	return Result{SequenceNumber: row.SequenceNumber}
}

// commit stores the written notes, or nothing if it returns errConcurrentWrite.
func (b *writeBatch) commit() error {
	var rows []noteRow
	for _, row := range b.rows {
		if row.SequenceNumber > b.loadedState.UserSequenceNumber {
			rows = append(rows, row)
		}
	}
	if len(rows) == 0 {
		return nil
	}
	result := b.db.Exec(commitBatchStatement, b.sequenceNumber, b.userID, b.loadedState.UserSequenceNumber,
		toColumn(rows, func(row noteRow) string { return row.ID }),
		toColumn(rows, func(row noteRow) int64 { return row.SequenceNumber }),
		toColumn(rows, func(row noteRow) int64 { return row.Version }),
		toColumn(rows, func(row noteRow) int64 { return row.UpdatedAt }),
		toColumn(rows, func(row noteRow) string { return row.DeviceID }),
		toColumn(rows, func(row noteRow) []byte { return row.Snapshot }),
		toColumn(rows, func(row noteRow) int { return len(row.Snapshot) }),
		toColumn(rows, func(row noteRow) *time.Time { return row.TrashReceivedAt }),
		toColumn(rows, func(row noteRow) any { return row.MediaIDs }),
		toColumn(rows, func(row noteRow) any { return row.AcceptedOperations }),
	)
	if result.Error != nil {
		return fmt.Errorf("store %d notes of user %s: %w", len(rows), b.userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errConcurrentWrite
	}
	return nil
}

// toColumn returns one value per row as an array parameter.
func toColumn[Row, Value any](rows []Row, getValue func(Row) Value) any {
	values := make([]Value, len(rows))
	for index, row := range rows {
		values[index] = getValue(row)
	}
	return database.ToArray(values)
}
