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

// markFilesStatement sets unreferenced_since of the files that lost their last reference, and
// clears it for those that have one again.
const markFilesStatement = `
	UPDATE media_files SET unreferenced_since = CASE WHEN NOT is_referenced THEN ?::timestamptz END
	FROM (
		SELECT user_id, id, referenced.id IS NOT NULL AS is_referenced
		FROM media_files
		LEFT JOIN (SELECT DISTINCT user_id, jsonb_array_elements_text(media_ids)::uuid AS id FROM notes) AS referenced
			USING (user_id, id)
	) AS files
	WHERE media_files.user_id = files.user_id AND media_files.id = files.id
		AND is_referenced = (unreferenced_since IS NOT NULL)`

// DeleteUnreferencedFiles marks the files that no note refers to, and deletes those marked 30 days ago.
func (s *Store) DeleteUnreferencedFiles(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Exec(markFilesStatement, db.NowFunc()).Error; err != nil {
		return fmt.Errorf("mark unreferenced media files: %w", err)
	}
	isExpired := gorm.Expr("unreferenced_since <= ?", db.NowFunc().Add(-unreferencedRetention))
	var files []mediaFile
	if err := db.Where(isExpired).Find(&files).Error; err != nil {
		return fmt.Errorf("find expired media files: %w", err)
	}
	for _, file := range files {
		err := db.Transaction(func(tx *gorm.DB) error {
			// A note write or an upload since the query has cleared the mark.
			result := tx.Where(isExpired).Delete(&file)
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
