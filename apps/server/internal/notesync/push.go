package notesync

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"inkfold/server/internal/media"
	"inkfold/server/internal/syncevents"
)

// maxStaleBytes bounds the snapshots in the results of one push. It is above maxSnapshotBytes, so
// a push of one operation never exceeds it.
const maxStaleBytes = 8 << 20

// ErrResultsTooLarge means that the push wrote nothing and must be split.
var ErrResultsTooLarge = fmt.Errorf("the stored notes of the stale operations exceed %d bytes; send fewer operations", maxStaleBytes)

// Result is the outcome of one Operation.
type Result struct {
	// IsStale is true if the operation's base is not the stored note, which is then StoredNote.
	IsStale    bool
	StoredNote Note
	// SequenceNumber and MissingMediaIDs describe an accepted operation.
	SequenceNumber  int64
	MissingMediaIDs []string
}

// noteMetadata holds the columns that classify an operation as new, repeated or stale.
type noteMetadata struct {
	ID                 string
	SequenceNumber     int64
	SnapshotBytes      int
	AcceptedOperations map[string]acceptedOperation `gorm:"serializer:json"`
}

// acceptedOperation lets the server answer the retry of a push whose response was lost.
type acceptedOperation struct {
	ID             string `json:"id"`
	SequenceNumber int64  `json:"sequenceNumber"`
}

// pushBatch moves each operation of a push from pending to results.
type pushBatch struct {
	db         *gorm.DB
	userID     string
	generation string
	pending    []Operation
	results    map[string]Result
	staleBytes int
}

// PushNotes applies operations on distinct notes in one transaction, and returns the results by note id.
func (s *Service) PushNotes(ctx context.Context, userID, generation string, operations []Operation) (map[string]Result, error) {
	db := s.db.WithContext(ctx)
	var mediaIDs []string
	for _, operation := range operations {
		mediaIDs = append(mediaIDs, operation.MediaIDs...)
	}
	// Marking the files first keeps the clean-up job from deleting one that gains a reference.
	isMediaStored, err := media.MarkFilesReferenced(db, userID, mediaIDs)
	if err != nil {
		return nil, err
	}

	batch := pushBatch{db: db, userID: userID, generation: generation, pending: operations, results: make(map[string]Result, len(operations))}
	// Conflicts are rare, so stored notes are read only after a write has failed. A write that fails
	// without a conflict has lost to another push of the user, so the loop always makes progress.
	for {
		err := batch.writePending(s.hub)
		if errors.Is(err, errPreconditionFailed) {
			err = batch.resolveConflicts()
		}
		if err != nil {
			return nil, err
		}
		if len(batch.pending) == 0 {
			break
		}
	}

	for _, operation := range operations {
		result := batch.results[operation.Note.ID]
		result.MissingMediaIDs = slices.DeleteFunc(slices.Clone(operation.MediaIDs), func(mediaID string) bool {
			return isMediaStored[mediaID]
		})
		batch.results[operation.Note.ID] = result
	}
	return batch.results, nil
}

// writePending accepts every pending operation or none, and announces the write on hub.
func (b *pushBatch) writePending(hub *syncevents.Hub) error {
	lastSequenceNumber, err := writeNotes(b.db, b.userID, b.generation, b.pending)
	if err != nil {
		return err
	}
	hub.Publish(syncevents.Event{UserID: b.userID, SequenceNumber: lastSequenceNumber})
	firstSequenceNumber := lastSequenceNumber - int64(len(b.pending)) + 1
	for index, operation := range b.pending {
		b.results[operation.Note.ID] = Result{SequenceNumber: firstSequenceNumber + int64(index)}
	}
	b.pending = nil
	return nil
}

// resolveConflicts answers the pending operations whose base is not the stored note.
func (b *pushBatch) resolveConflicts() error {
	if _, err := readSequenceNumber(b.db, b.userID, b.generation); err != nil {
		return err
	}
	var rows []noteMetadata
	if err := b.selectNotes(b.pending).Select("id, sequence_number, snapshot_bytes, accepted_operations").Find(&rows).Error; err != nil {
		return fmt.Errorf("read the metadata of %d notes of user %s: %w", len(b.pending), b.userID, err)
	}
	metadataByID := make(map[string]noteMetadata, len(rows))
	for _, row := range rows {
		metadataByID[row.ID] = row
	}

	var pending, stale []Operation
	for _, operation := range b.pending {
		stored, exists := metadataByID[operation.Note.ID]
		switch accepted := stored.AcceptedOperations[operation.Note.DeviceID]; {
		case accepted.ID == operation.ID:
			b.results[stored.ID] = Result{SequenceNumber: accepted.SequenceNumber}
		case exists && stored.SequenceNumber != operation.BaseSequenceNumber:
			stale = append(stale, operation)
			b.staleBytes += stored.SnapshotBytes
		default:
			pending = append(pending, operation)
		}
	}
	b.pending = pending
	return b.addStaleResults(stale)
}

func (b *pushBatch) addStaleResults(operations []Operation) error {
	if len(operations) == 0 {
		return nil
	}
	if b.staleBytes > maxStaleBytes {
		return ErrResultsTooLarge
	}
	notes, err := readNotes(b.selectNotes(operations))
	if err != nil {
		return fmt.Errorf("read %d stale notes of user %s: %w", len(operations), b.userID, err)
	}
	if len(notes) == 0 {
		return ErrUserDeleted
	}
	for _, note := range notes {
		b.results[note.ID] = Result{IsStale: true, StoredNote: note}
	}
	return nil
}

// selectNotes returns a query for the stored notes of operations. The lateral join makes a key
// lookup of each id; for "id = ANY(?)" the planner may scan all of the user's notes.
func (b *pushBatch) selectNotes(operations []Operation) *gorm.DB {
	return b.db.Table("unnest(?::uuid[]) AS note_id", toNoteIDColumn(operations)).
		Joins("CROSS JOIN LATERAL (SELECT * FROM notes WHERE user_id = ? AND id = note_id LIMIT 1) AS notes", b.userID)
}
