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
	lastSequenceNumber, err := readSequenceNumber(db, userID, generation)
	if err != nil {
		return Page{}, err
	}
	if since > lastSequenceNumber {
		return Page{}, &validation.Error{Field: "since", Reason: "the server has not issued this cursor"}
	}
	page := Page{Cursor: since}
	if since == lastSequenceNumber {
		return page, nil
	}
	candidates := db.Table("notes").
		Select("*, sum(snapshot_bytes) OVER (ORDER BY sequence_number ROWS UNBOUNDED PRECEDING) AS total_bytes").
		Where("user_id = ? AND sequence_number > ?", userID, since).
		Order("sequence_number").
		Limit(limit)
	page.Notes, err = readNotes(db.Table("(?) AS candidates", candidates).
		Where("total_bytes - snapshot_bytes < ?", maxPageBytes).
		Order("sequence_number"))
	if err != nil {
		return Page{}, fmt.Errorf("read notes of user %s after %d: %w", userID, since, err)
	}
	if len(page.Notes) > 0 {
		page.Cursor = page.Notes[len(page.Notes)-1].SequenceNumber
		page.HasMore = page.Cursor < lastSequenceNumber
	}
	return page, nil
}
