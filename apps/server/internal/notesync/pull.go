package notesync

import (
	"context"
	"fmt"

	"inkfold/server/internal/validation"
)

// maxPageBytes ends a page: its last note is the one that reaches this total of snapshot bytes.
const maxPageBytes = 4 << 20

// Page is a run of changed notes in sequence number order.
type Page struct {
	Notes   []Note
	Cursor  int64
	HasMore bool
}

// PullNotes returns up to limit notes whose sequence number is above since.
func (s *Service) PullNotes(ctx context.Context, userID, generation string, since int64, limit int) (Page, error) {
	db := s.db.WithContext(ctx)
	state, err := readSyncState(db, userID)
	if err != nil {
		return Page{}, err
	}
	if err := state.checkGeneration(generation); err != nil {
		return Page{}, err
	}
	if since > state.UserSequenceNumber {
		return Page{}, &validation.Error{Field: "since", Reason: "the server has not issued this cursor"}
	}
	page := Page{Cursor: since}
	if since == state.UserSequenceNumber {
		return page, nil
	}
	page.Notes = make([]Note, 0, min(int64(limit), state.UserSequenceNumber-since))
	err = db.Raw(`
		SELECT id, sequence_number, version, updated_at, device_id, snapshot
		FROM (
			SELECT *, sum(snapshot_bytes) OVER (ORDER BY sequence_number) - snapshot_bytes AS preceding_bytes
			FROM notes
			WHERE user_id = ? AND sequence_number > ?
			ORDER BY sequence_number
			LIMIT ?
		) AS candidates
		WHERE preceding_bytes < ?
		ORDER BY sequence_number`, userID, since, limit, maxPageBytes).
		Find(&page.Notes).Error
	if err != nil {
		return Page{}, fmt.Errorf("read notes of user %s after %d: %w", userID, since, err)
	}
	if len(page.Notes) > 0 {
		page.Cursor = page.Notes[len(page.Notes)-1].SequenceNumber
		page.HasMore = page.Cursor < state.UserSequenceNumber
	}
	return page, nil
}
