package notesync

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"inkfold/server/internal/database"
	"inkfold/server/internal/media"
	"inkfold/server/internal/syncevents"
)

// writeBatch collects one user's note writes in a transaction that holds the user's row lock.
// Under the lock, writes commit in sequence number order, so a pull never skips one.
type writeBatch struct {
	tx     *gorm.DB
	userID string
	state  syncState
	// rows holds the loaded and the written notes by id. Loaded rows lack their snapshot.
	rows        map[string]noteRow
	writtenRows map[string]noteRow
	// mediaIDs holds the files that the batch's notes refer to or referred to before.
	mediaIDs []string
}

// runWriteBatch runs write in a transaction and announces the new sequence number after the commit.
func (s *Service) runWriteBatch(ctx context.Context, userID string, write func(*writeBatch) error) error {
	batch := &writeBatch{userID: userID, rows: map[string]noteRow{}, writtenRows: map[string]noteRow{}}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		batch.tx = tx
		if batch.state, err = readSyncState(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), userID); err != nil {
			return err
		}
		return write(batch)
	})
	if err != nil {
		return fmt.Errorf("write notes of user %s: %w", userID, err)
	}
	if len(batch.writtenRows) > 0 {
		s.hub.Publish(syncevents.Event{UserID: userID, SequenceNumber: batch.state.SequenceNumber})
	}
	return nil
}

func (b *writeBatch) loadRows(condition string, argument any) error {
	var rows []noteRow
	if err := b.tx.Omit("snapshot").Where("user_id = ?", b.userID).Where(condition, argument).Find(&rows).Error; err != nil {
		return fmt.Errorf("load notes: %w", err)
	}
	for _, row := range rows {
		b.rows[row.ID] = row
	}
	return nil
}

// writeNote replaces a note in memory and returns its new sequence number.
func (b *writeBatch) writeNote(operation Operation) int64 {
	b.state.SequenceNumber++
	previous := b.rows[operation.Note.ID]
	row := noteRow{
		UserID:             b.userID,
		Note:               operation.Note,
		SnapshotBytes:      len(operation.Note.Snapshot),
		MediaIDs:           operation.MediaIDs,
		AcceptedOperations: map[string]acceptedOperation{},
	}
	row.SequenceNumber = b.state.SequenceNumber
	maps.Copy(row.AcceptedOperations, previous.AcceptedOperations)
	row.AcceptedOperations[row.DeviceID] = acceptedOperation{ID: operation.ID, SequenceNumber: row.SequenceNumber}
	if operation.IsTrashed {
		row.TrashReceivedAt = cmp.Or(previous.TrashReceivedAt, new(b.tx.NowFunc()))
	}
	b.rows[row.ID] = row
	b.writtenRows[row.ID] = row
	b.mediaIDs = append(b.mediaIDs, previous.MediaIDs...)
	return row.SequenceNumber
}

// flush stores the written notes and returns the set of the batch's media files that exist.
func (b *writeBatch) flush() (map[string]bool, error) {
	if len(b.writtenRows) > 0 {
		rows := slices.Collect(maps.Values(b.writtenRows))
		if err := b.tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error; err != nil {
			return nil, fmt.Errorf("store %d notes: %w", len(rows), err)
		}
		if err := b.tx.Table("users").Where("id = ?", b.userID).Update("sequence_number", b.state.SequenceNumber).Error; err != nil {
			return nil, fmt.Errorf("store sequence number: %w", err)
		}
	}
	return media.TouchFiles(b.tx, b.userID, b.mediaIDs)
}

func (b *writeBatch) findNotes(noteIDs []string) (map[string]Note, error) {
	noteByID := map[string]Note{}
	if len(noteIDs) == 0 {
		return noteByID, nil
	}
	var notes []Note
	if err := b.tx.Where("user_id = ? AND id = ANY(?)", b.userID, database.ToArray(noteIDs)).Find(&notes).Error; err != nil {
		return nil, fmt.Errorf("find %d notes: %w", len(noteIDs), err)
	}
	for _, note := range notes {
		noteByID[note.ID] = note
	}
	return noteByID, nil
}
