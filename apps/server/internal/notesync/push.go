package notesync

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"inkfold/server/internal/database"
	"inkfold/server/internal/media"
	"inkfold/server/internal/syncevents"
)

// Result is the outcome of one Operation.
type Result struct {
	// IsStale is true if the operation's base is not the stored note, which is then StoredNote.
	IsStale    bool
	StoredNote Note
	// SequenceNumber and MissingMediaIDs describe an accepted operation.
	SequenceNumber  int64
	MissingMediaIDs []string
}

// PushNotes applies operations in one transaction and returns their results in the same order.
func (s *Service) PushNotes(ctx context.Context, userID, generation string, operations []Operation) ([]Result, error) {
	for {
		// An attempt fails this way only when another push of the user succeeds.
		results, err := s.attemptPush(s.db.WithContext(ctx), userID, generation, operations)
		if !errors.Is(err, errConcurrentWrite) {
			return results, err
		}
	}
}

func (s *Service) attemptPush(db *gorm.DB, userID, generation string, operations []Operation) ([]Result, error) {
	batch, err := loadBatch(db, userID, operations)
	if err != nil {
		return nil, err
	}
	if err := batch.loadedState.checkGeneration(generation); err != nil {
		return nil, err
	}
	results := make([]Result, len(operations))
	for index, operation := range operations {
		results[index] = batch.applyOperation(operation)
	}
	// Touching the files first keeps the clean-up job from deleting one that gains a reference.
	isMediaStored, err := media.TouchFiles(db, userID, batch.mediaIDs)
	if err != nil {
		return nil, err
	}
	if err := batch.commit(); err != nil {
		return nil, err
	}
	s.hub.Publish(syncevents.Event{UserID: userID, SequenceNumber: batch.sequenceNumber})

	for index, operation := range operations {
		results[index].MissingMediaIDs = slices.DeleteFunc(slices.Clone(operation.MediaIDs), func(mediaID string) bool {
			return isMediaStored[mediaID]
		})
	}
	return results, attachStoredNotes(db, userID, operations, results)
}

// attachStoredNotes sets StoredNote in the stale results.
func attachStoredNotes(db *gorm.DB, userID string, operations []Operation, results []Result) error {
	var staleNoteIDs []string
	for index, result := range results {
		if result.IsStale {
			staleNoteIDs = append(staleNoteIDs, operations[index].Note.ID)
		}
	}
	if len(staleNoteIDs) == 0 {
		return nil
	}
	var notes []Note
	if err := db.Where("user_id = ? AND id = ANY(?)", userID, database.ToArray(staleNoteIDs)).Find(&notes).Error; err != nil {
		return fmt.Errorf("find %d stale notes of user %s: %w", len(staleNoteIDs), userID, err)
	}
	if len(notes) == 0 {
		return ErrUserDeleted
	}
	noteByID := make(map[string]Note, len(notes))
	for _, note := range notes {
		noteByID[note.ID] = note
	}
	for index, operation := range operations {
		results[index].StoredNote = noteByID[operation.Note.ID]
	}
	return nil
}
