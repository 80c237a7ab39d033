package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"path/filepath"
	"time"

	"gorm.io/gorm"
)

const (
	unreferencedRetention     = 30 * 24 * time.Hour
	incompleteUploadRetention = 24 * time.Hour
)

// DeleteUnreferencedFiles deletes the files that no note has referred to for 30 days.
func (s *Store) DeleteUnreferencedFiles(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	cutoff := db.NowFunc().Add(-unreferencedRetention)
	var files []mediaFile
	err := db.Raw(`
		SELECT user_id, id FROM media_files WHERE last_referenced_at <= ?
		EXCEPT
		SELECT user_id, jsonb_array_elements_text(media_ids)::uuid FROM notes`, cutoff).
		Find(&files).Error
	if err != nil {
		return fmt.Errorf("find unreferenced media files: %w", err)
	}
	for _, file := range files {
		err := db.Transaction(func(tx *gorm.DB) error {
			// A note write or an upload since the query has moved last_referenced_at past the cutoff.
			result := tx.Where("last_referenced_at <= ?", cutoff).Delete(&file)
			if result.Error != nil || result.RowsAffected == 0 {
				return result.Error
			}
			return s.root.RemoveAll(filepath.Join(file.UserID, file.ID))
		})
		if err != nil {
			return fmt.Errorf("delete media file %s: %w", file.ID, err)
		}
	}
	return nil
}

// DeleteIncompleteUploads deletes the partial files that a killed process left behind.
func (s *Store) DeleteIncompleteUploads(context.Context) error {
	cutoff := s.db.NowFunc().Add(-incompleteUploadRetention)
	entries, err := fs.ReadDir(s.root.FS(), uploadDirectory)
	if err != nil {
		return fmt.Errorf("list incomplete uploads: %w", err)
	}
	for _, entry := range entries {
		info, err := entry.Info()
		if err == nil && info.ModTime().Before(cutoff) {
			err = s.root.RemoveAll(filepath.Join(uploadDirectory, entry.Name()))
		}
		// An upload in progress can complete between the listing and the stat.
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("delete incomplete upload %s: %w", entry.Name(), err)
		}
	}
	return nil
}
