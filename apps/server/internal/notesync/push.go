package notesync

import (
	"context"
	"slices"

	"inkfold/server/internal/database"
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
	noteIDs := make([]string, len(operations))
	for index, operation := range operations {
		noteIDs[index] = operation.Note.ID
	}
	results := make([]Result, len(operations))
	return results, s.runWriteBatch(ctx, userID, func(batch *writeBatch) error {
		if err := batch.state.checkGeneration(generation); err != nil {
			return err
		}
		if err := batch.loadRows("id = ANY(?)", database.ToArray(noteIDs)); err != nil {
			return err
		}
		var staleNoteIDs []string
		for index, operation := range operations {
			results[index] = batch.applyOperation(operation)
			if results[index].IsStale {
				staleNoteIDs = append(staleNoteIDs, operation.Note.ID)
			}
		}
		isMediaStored, err := batch.flush()
		if err != nil {
			return err
		}
		staleNotes, err := batch.findNotes(staleNoteIDs)
		for index, operation := range operations {
			results[index].StoredNote = staleNotes[operation.Note.ID]
			results[index].MissingMediaIDs = slices.DeleteFunc(slices.Clone(operation.MediaIDs), func(mediaID string) bool {
				return isMediaStored[mediaID]
			})
		}
		return err
	})
}

func (b *writeBatch) applyOperation(operation Operation) Result {
	b.mediaIDs = append(b.mediaIDs, operation.MediaIDs...)
	row, exists := b.rows[operation.Note.ID]
	if accepted := row.AcceptedOperations[operation.Note.DeviceID]; accepted.ID == operation.ID {
		return Result{SequenceNumber: accepted.SequenceNumber}
	}
	if exists && row.SequenceNumber != operation.BaseSequenceNumber {
		return Result{IsStale: true}
	}
	return Result{SequenceNumber: b.writeNote(operation)}
}
