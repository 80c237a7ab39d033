// Package notesync is a compare-and-swap store of note snapshots. Devices merge; the server only
// orders each user's writes with a sequence number.
package notesync

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"inkfold/server/internal/syncevents"
)

// SchemaVersion is the version of the snapshot format that this server validates.
const SchemaVersion = 1

// Errors of a request whose schema version is not SchemaVersion.
var (
	ErrClientOutdated = fmt.Errorf("schemaVersion is below the server's version %d", SchemaVersion)
	ErrServerOutdated = fmt.Errorf("schemaVersion is above the server's version %d", SchemaVersion)
)

// ErrUserDeleted means that the account was deleted while the request was in progress.
var ErrUserDeleted = errors.New("the account was deleted")

// GenerationMismatchError means that the device's sequence numbers predate a database restore.
type GenerationMismatchError struct {
	CurrentGeneration string
}

func (e *GenerationMismatchError) Error() string {
	return "databaseGeneration is not the current generation " + e.CurrentGeneration
}

// Note is the latest state of a note as devices see it.
type Note struct {
	ID             string
	SequenceNumber int64
	Version        int64
	// UpdatedAt is in epoch milliseconds on the clock of the device.
	UpdatedAt int64
	DeviceID  string
	// Snapshot is the JSON that the device sent, which is "null" for a tombstone.
	Snapshot string
}

// Service implements push, pull and the trash purge.
type Service struct {
	db  *gorm.DB
	hub *syncevents.Hub
}

// NewService returns a Service that announces its writes on hub.
func NewService(db *gorm.DB, hub *syncevents.Hub) *Service {
	return &Service{db: db, hub: hub}
}

// CheckSchemaVersion returns an error unless the server supports the client's schemaVersion.
func CheckSchemaVersion(schemaVersion int) error {
	switch {
	case schemaVersion < SchemaVersion:
		return ErrClientOutdated
	case schemaVersion > SchemaVersion:
		return ErrServerOutdated
	default:
		return nil
	}
}

// GetDatabaseGeneration returns the value that push and pull requests must carry.
func (s *Service) GetDatabaseGeneration(ctx context.Context) (string, error) {
	var generation string
	if err := s.db.WithContext(ctx).Table("server_state").Pluck("database_generation", &generation).Error; err != nil {
		return "", fmt.Errorf("read database generation: %w", err)
	}
	return generation, nil
}

// readSequenceNumber returns the number of the user's latest write, if generation is the current one.
func readSequenceNumber(db *gorm.DB, userID, generation string) (int64, error) {
	var state struct {
		SequenceNumber     int64
		DatabaseGeneration string
	}
	err := db.Table("users").
		Select("sequence_number, (SELECT database_generation FROM server_state)").
		Take(&state, "id = ?", userID).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return 0, ErrUserDeleted
	case err != nil:
		return 0, fmt.Errorf("read sequence number of user %s: %w", userID, err)
	case generation != state.DatabaseGeneration:
		return 0, &GenerationMismatchError{CurrentGeneration: state.DatabaseGeneration}
	default:
		return state.SequenceNumber, nil
	}
}

// readNotes returns the notes that query selects. Reading the snapshot as a string and scanning
// without reflection halves the cost of a pull.
func readNotes(query *gorm.DB) ([]Note, error) {
	rows, err := query.Select("id, sequence_number, version, updated_at, device_id, coalesce(snapshot::text, 'null')").Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var notes []Note
	var note Note
	for rows.Next() {
		if err := rows.Scan(&note.ID, &note.SequenceNumber, &note.Version, &note.UpdatedAt, &note.DeviceID, &note.Snapshot); err != nil {
			return nil, err
		}
		notes = append(notes, note)
	}
	return notes, rows.Err()
}
