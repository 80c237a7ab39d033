// Package account manages users, their passwords and their sessions.
package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"inkfold/server/internal/config"
	"inkfold/server/internal/mail"
	"inkfold/server/internal/media"
	"inkfold/server/internal/syncevents"
	"inkfold/server/internal/validation"
)

// Errors that a client causes.
var (
	ErrEmailTaken         = errors.New("an account with this email exists")
	ErrInvalidCredentials = errors.New("the email or password is wrong")
	ErrInvalidToken       = errors.New("the token is invalid or expired, or its session has ended")
	ErrInvalidResetCode   = errors.New("the reset code is wrong or expired")
	ErrSessionNotFound    = errors.New("the user has no session with this id")
)

// User is a row of the users table.
type User struct {
	ID           string
	Email        string
	PasswordHash string
	CreatedAt    time.Time
}

// Service implements the account use cases. Its methods take emails in normalized form.
type Service struct {
	db       *gorm.DB
	settings config.Auth
	hub      *syncevents.Hub
	media    *media.Store
	mailer   mail.Mailer
	// dummyHash is compared for an unknown email, so that the response time reveals nothing.
	dummyHash string
}

// NewService returns a Service that announces revoked sessions on hub.
func NewService(
	db *gorm.DB, settings config.Auth, hub *syncevents.Hub, mediaStore *media.Store, mailer mail.Mailer,
) (*Service, error) {
	dummyHash, err := hashPassword(rand.Text(), settings.BcryptCost)
	if err != nil {
		return nil, err
	}
	return &Service{db: db, settings: settings, hub: hub, media: mediaStore, mailer: mailer, dummyHash: dummyHash}, nil
}

// NormalizeEmail trims and lower-cases email, and checks that it is a bare address.
func NormalizeEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	if parsed, err := netmail.ParseAddress(email); err != nil || parsed.Address != email {
		return "", &validation.Error{Field: "email", Reason: "value is not an email address"}
	}
	return email, nil
}

// Register creates a user and a session for device.
func (s *Service) Register(ctx context.Context, email, password string, device Device) (Grant, error) {
	if err := validatePasswordLength("password", password); err != nil {
		return Grant{}, err
	}
	passwordHash, err := hashPassword(password, s.settings.BcryptCost)
	if err != nil {
		return Grant{}, err
	}
	user := User{ID: uuid.NewString(), Email: email, PasswordHash: passwordHash}
	err = s.db.WithContext(ctx).Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Grant{}, ErrEmailTaken
	}
	if err != nil {
		return Grant{}, fmt.Errorf("create user: %w", err)
	}
	return s.createSession(ctx, user, device)
}

// Login verifies the credentials and creates a session for device.
func (s *Service) Login(ctx context.Context, email, password string, device Device) (Grant, error) {
	if err := validatePasswordLength("password", password); err != nil {
		return Grant{}, err
	}
	user, err := s.verifyPassword(s.db.WithContext(ctx).Where("email = ?", email), password)
	if err != nil {
		return Grant{}, err
	}
	return s.createSession(ctx, user, device)
}

// DeleteAccount verifies password and deletes the user with all sessions, notes and media files.
func (s *Service) DeleteAccount(ctx context.Context, userID, password string) error {
	if err := validatePasswordLength("password", password); err != nil {
		return err
	}
	user, err := s.verifyPassword(s.db.WithContext(ctx).Where("id = ?", userID), password)
	if err != nil {
		return err
	}
	// The files are removed before the commit, so a failure leaves an account that can retry.
	// A disconnecting client must not cause that failure.
	return s.runRevokingTransaction(context.WithoutCancel(ctx), func(tx *gorm.DB) ([]Session, error) {
		revoked, err := deleteSessions(tx.Where("user_id = ?", userID))
		if err != nil {
			return nil, err
		}
		if err := tx.Delete(&user).Error; err != nil {
			return nil, fmt.Errorf("delete user %s: %w", userID, err)
		}
		return revoked, s.media.RemoveUserFiles(userID)
	})
}
