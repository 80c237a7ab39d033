package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"inkfold/server/internal/syncevents"
)

// sessionIdleTimeout ends a session whose refresh token was not used for this long.
const sessionIdleTimeout = 180 * 24 * time.Hour

// Device describes the installation that holds a session.
type Device struct {
	ID       string
	Name     string
	Platform string
}

// Session is a row of the sessions table.
type Session struct {
	ID           string `gorm:"primaryKey"`
	UserID       string
	Device       Device `gorm:"embedded;embeddedPrefix:device_"`
	CreatedAt    time.Time
	LastActiveAt time.Time
}

// Grant is a new session with its tokens.
type Grant struct {
	Principal

	AccessToken  string
	RefreshToken string
}

// Authenticate returns the principal of accessToken. It reads the session row on every call, so
// that a revocation takes effect at once on every replica.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Principal, error) {
	principal, err := s.parseToken(accessToken, accessAudience)
	if err != nil {
		return Principal{}, err
	}
	// Counting the rows with Exec avoids building a result set on every request.
	result := s.db.WithContext(ctx).Exec("SELECT FROM sessions WHERE id = ?", principal.SessionID)
	if result.Error != nil {
		return Principal{}, fmt.Errorf("find session %s: %w", principal.SessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Principal{}, ErrInvalidToken
	}
	return principal, nil
}

// RefreshAccessToken extends the session of refreshToken and returns a new access token.
func (s *Service) RefreshAccessToken(ctx context.Context, refreshToken string) (string, error) {
	principal, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return "", err
	}
	result := s.db.WithContext(ctx).Model(&Session{}).
		Where("id = ? AND last_active_at > ?", principal.SessionID, s.getIdleCutoff()).
		Update("last_active_at", s.db.NowFunc())
	if result.Error != nil {
		return "", fmt.Errorf("extend session %s: %w", principal.SessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return "", ErrInvalidToken
	}
	return s.signAccessToken(principal)
}

// Logout revokes the session of refreshToken. A token without a session is not an error.
func (s *Service) Logout(ctx context.Context, refreshToken string) error {
	principal, err := s.parseToken(refreshToken, refreshAudience)
	if err == nil {
		err = s.DeleteSession(ctx, principal.UserID, principal.SessionID)
	}
	if errors.Is(err, ErrInvalidToken) || errors.Is(err, ErrSessionNotFound) {
		return nil
	}
	return err
}

// ListSessions returns the user's sessions, most recently active first.
func (s *Service) ListSessions(ctx context.Context, userID string) ([]Session, error) {
	var sessions []Session
	err := s.db.WithContext(ctx).
		Where("user_id = ? AND last_active_at > ?", userID, s.getIdleCutoff()).
		Order("last_active_at DESC").
		Find(&sessions).Error
	if err != nil {
		return nil, fmt.Errorf("list sessions of user %s: %w", userID, err)
	}
	return sessions, nil
}

// DeleteSession deletes one of the user's sessions and closes its live connections.
func (s *Service) DeleteSession(ctx context.Context, userID, sessionID string) error {
	return s.runRevokingTransaction(ctx, func(tx *gorm.DB) ([]Session, error) {
		revoked, err := deleteSessions(tx.Where("user_id = ? AND id = ?", userID, sessionID))
		if err == nil && len(revoked) == 0 {
			return nil, ErrSessionNotFound
		}
		return revoked, err
	})
}

// DeleteExpiredSessions revokes the sessions that passed sessionIdleTimeout.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.runRevokingTransaction(ctx, func(tx *gorm.DB) ([]Session, error) {
		return deleteSessions(tx.Where("last_active_at <= ?", s.getIdleCutoff()))
	})
}

// createSession replaces the session that user has on device, if any.
func (s *Service) createSession(ctx context.Context, user User, device Device) (Grant, error) {
	session := Session{ID: uuid.NewString(), UserID: user.ID, Device: device, LastActiveAt: s.db.NowFunc()}
	err := s.runRevokingTransaction(ctx, func(tx *gorm.DB) ([]Session, error) {
		// The lock orders this login against a password change, which would otherwise miss its session.
		err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
			Take(&User{}, "id = ? AND password_hash = ?", user.ID, user.PasswordHash).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil, ErrInvalidCredentials
		}
		if err != nil {
			return nil, err
		}
		revoked, err := deleteSessions(tx.Where("user_id = ? AND device_id = ?", user.ID, device.ID))
		if err != nil {
			return nil, err
		}
		return revoked, tx.Create(&session).Error
	})
	if err != nil {
		return Grant{}, fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	principal := Principal{UserID: user.ID, SessionID: session.ID}
	accessToken, accessErr := s.signAccessToken(principal)
	refreshToken, refreshErr := s.signRefreshToken(principal)
	return Grant{Principal: principal, AccessToken: accessToken, RefreshToken: refreshToken}, errors.Join(accessErr, refreshErr)
}

// runRevokingTransaction runs transaction and, after the commit, closes the live connections of
// the sessions that it returns.
func (s *Service) runRevokingTransaction(ctx context.Context, transaction func(tx *gorm.DB) ([]Session, error)) error {
	var revoked []Session
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		revoked, err = transaction(tx)
		return err
	})
	if err != nil {
		return err
	}
	for _, session := range revoked {
		s.hub.Publish(syncevents.Event{UserID: session.UserID, RevokedSessionID: session.ID})
	}
	return nil
}

func (s *Service) getIdleCutoff() time.Time {
	return s.db.NowFunc().Add(-sessionIdleTimeout)
}

// deleteSessions deletes and returns the sessions that query selects.
func deleteSessions(query *gorm.DB) ([]Session, error) {
	var sessions []Session
	if err := query.Clauses(clause.Returning{}).Delete(&sessions).Error; err != nil {
		return nil, fmt.Errorf("delete sessions: %w", err)
	}
	return sessions, nil
}
