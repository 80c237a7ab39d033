package notesync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
)

const (
	trashRetention = 30 * 24 * time.Hour
	purgeDeviceID  = "server"
)

// PurgeTrash replaces notes with tombstones 30 days after the server received their trashing.
// It pushes the tombstones as a device would, so a note that changes meanwhile is left alone.
func (s *Service) PurgeTrash(ctx context.Context) error {
	generation, err := s.GetDatabaseGeneration(ctx)
	if err != nil {
		return err
	}
	now := s.db.NowFunc()
	var rows []struct {
		Note

		UserID string
	}
	err = s.db.WithContext(ctx).Table("notes").Select("user_id", "id", "sequence_number", "version").
		Where("trash_received_at <= ?", now.Add(-trashRetention)).
		Find(&rows).Error
	if err != nil {
		return fmt.Errorf("find expired trash: %w", err)
	}
	for _, row := range rows {
		tombstone := Operation{
			ID:                 uuid.NewString(),
			BaseSequenceNumber: row.SequenceNumber,
			Note:               Note{ID: row.ID, Version: row.Version + 1, UpdatedAt: now.UnixMilli(), DeviceID: purgeDeviceID, Snapshot: "null"},
		}
		_, err := s.PushNotes(ctx, row.UserID, generation, []Operation{tombstone})
		if err != nil && !errors.Is(err, ErrUserDeleted) {
			return err
		}
	}
	return nil
}
