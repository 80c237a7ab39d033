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
	// UpdatedAt is the device's time and decides conflicts, so GORM must not overwrite it.
	UpdatedAt int64 `gorm:"autoUpdateTime:false"`
	DeviceID  string
	// Snapshot is the JSON that the device sent, or nil for a tombstone.
	Snapshot []byte
}

// syncState is a user's latest sequence number and the generation that it belongs to.
type syncState struct {
	UserSequenceNumber int64
	DatabaseGeneration string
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

func readSyncState(db *gorm.DB, userID string) (syncState, error) {
	var state syncState
	err := db.Table("users").
		Select("sequence_number AS user_sequence_number, (SELECT database_generation FROM server_state)").
		Take(&state, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return syncState{}, ErrUserDeleted
	}
	if err != nil {
		return syncState{}, fmt.Errorf("read sync state of user %s: %w", userID, err)
	}
	return state, nil
}

func (s syncState) checkGeneration(generation string) error {
	if generation != s.DatabaseGeneration {
		return &GenerationMismatchError{CurrentGeneration: s.DatabaseGeneration}
	}
	return nil
}
