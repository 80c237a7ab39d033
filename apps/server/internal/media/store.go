// Package media stores immutable attachment files in a directory that all replicas share.
//
// A file's row in media_files is locked while its path is created or removed, so uploads, note
// writes and the clean-up job agree on which files exist.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"inkfold/server/internal/database"
)

// MaxFileBytes is the size limit of one file.
const MaxFileBytes = 100 << 20

const (
	// uploadDirectory holds incomplete files. It is inside the store, so that a rename is atomic.
	uploadDirectory = "uploads"
	directoryMode   = 0o700
	fileMode        = 0o600
)

// ErrNotFound means that the user has not uploaded a file with the requested id.
var ErrNotFound = errors.New("the user has no media file with this id")

type mediaFile struct {
	UserID            string `gorm:"primaryKey"`
	ID                string `gorm:"primaryKey"`
	UnreferencedSince *time.Time
}

// Store keeps each file at <directory>/<user id>/<media id>.
type Store struct {
	db   *gorm.DB
	root *os.Root
}

// OpenStore creates directory if necessary and returns the Store in it.
func OpenStore(db *gorm.DB, directory string) (*Store, error) {
	if err := os.MkdirAll(filepath.Join(directory, uploadDirectory), directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open MEDIA_DIRECTORY: %w", err)
	}
	return &Store{db: db, root: root}, nil
}

// Close releases the directory handle.
func (s *Store) Close() error {
	return s.root.Close()
}

// SaveFile durably stores content, unless the user already has a file with mediaID.
func (s *Store) SaveFile(ctx context.Context, userID, mediaID string, content io.Reader) (err error) {
	uploadPath := filepath.Join(uploadDirectory, uuid.NewString())
	defer func() { err = errors.Join(err, s.root.RemoveAll(uploadPath)) }()
	if err := s.writeFile(uploadPath, content); err != nil {
		return fmt.Errorf("write media file %s: %w", mediaID, err)
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row := mediaFile{UserID: userID, ID: mediaID}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return err
		}
		return s.commitUpload(uploadPath, userID, mediaID)
	})
	if err != nil {
		return fmt.Errorf("commit media file %s: %w", mediaID, err)
	}
	return nil
}

// OpenFile opens one of the user's files for reading.
func (s *Store) OpenFile(userID, mediaID string) (*os.File, error) {
	file, err := s.root.Open(filepath.Join(userID, mediaID))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open media file %s: %w", mediaID, err)
	}
	return file, nil
}

// RemoveUserFiles removes the directory of a user whose rows are being deleted.
func (s *Store) RemoveUserFiles(userID string) error {
	if err := s.root.RemoveAll(userID); err != nil {
		return fmt.Errorf("remove media files of user %s: %w", userID, err)
	}
	return nil
}

// MarkFilesReferenced cancels the deletion of the user's files in mediaIDs, and returns the set of
// those ids that are stored.
func MarkFilesReferenced(db *gorm.DB, userID string, mediaIDs []string) (map[string]bool, error) {
	isStored := map[string]bool{}
	if len(mediaIDs) == 0 {
		return isStored, nil
	}
	var files []mediaFile
	err := db.Model(&files).Clauses(clause.Returning{}).
		Where("user_id = ? AND id = ANY(?)", userID, database.ToArray(mediaIDs)).
		Update("unreferenced_since", nil).Error
	if err != nil {
		return nil, fmt.Errorf("mark %d media files as referenced: %w", len(mediaIDs), err)
	}
	for _, file := range files {
		isStored[file.ID] = true
	}
	return isStored, nil
}

func (s *Store) writeFile(path string, content io.Reader) error {
	file, err := s.root.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	return errors.Join(err, file.Sync(), file.Close())
}

// commitUpload moves a complete upload to its final path. An existing file is kept.
func (s *Store) commitUpload(uploadPath, userID, mediaID string) error {
	path := filepath.Join(userID, mediaID)
	if _, err := s.root.Stat(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	if err := s.root.MkdirAll(userID, directoryMode); err != nil {
		return err
	}
	if err := s.root.Rename(uploadPath, path); err != nil {
		return err
	}
	return errors.Join(s.syncDirectory(userID), s.syncDirectory("."))
}

// syncDirectory makes the directory's entries survive a power failure.
func (s *Store) syncDirectory(path string) error {
	directory, err := s.root.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
