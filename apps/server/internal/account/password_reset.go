package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"inkfold/server/internal/mail"
)

const resetCodeLifetime = 15 * time.Minute

const resetMailTemplate = `Your Inkfold code is %s

Enter it in the app within %.0f minutes to choose a new password.

If you didn't ask to reset your password, you can ignore this email.
`

type passwordReset struct {
	UserID    string `gorm:"primaryKey"`
	CodeHash  []byte
	ExpiresAt time.Time
}

// SendResetCode replaces the user's reset code and mails it. It does nothing for an unknown email.
func (s *Service) SendResetCode(ctx context.Context, email string) error {
	db := s.db.WithContext(ctx)
	var user User
	err := db.Take(&user, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find user: %w", err)
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	reset := passwordReset{UserID: user.ID, CodeHash: s.hashResetCode(email, code), ExpiresAt: db.NowFunc().Add(resetCodeLifetime)}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return fmt.Errorf("store reset code of user %s: %w", user.ID, err)
	}
	return s.mailer.SendMessage(ctx, mail.Message{
		Recipient: email,
		Subject:   "Reset your Inkfold password",
		Body:      fmt.Sprintf(resetMailTemplate, code, resetCodeLifetime.Minutes()),
	})
}

// ResetPassword consumes a reset code, sets newPassword and revokes every session of the user.
func (s *Service) ResetPassword(ctx context.Context, email, code, newPassword string) error {
	if err := validatePasswordLength("newPassword", newPassword); err != nil {
		return err
	}
	passwordHash, err := hashPassword(newPassword, s.settings.BcryptCost)
	if err != nil {
		return err
	}
	return s.runRevokingTransaction(ctx, func(tx *gorm.DB) ([]Session, error) {
		var reset passwordReset
		result := tx.Clauses(clause.Returning{}).
			Where("user_id = (SELECT id FROM users WHERE email = ?)", email).
			Where("code_hash = ? AND expires_at > ?", s.hashResetCode(email, code), tx.NowFunc()).
			Delete(&reset)
		if result.Error != nil {
			return nil, fmt.Errorf("consume reset code: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return nil, ErrInvalidResetCode
		}
		if err := setPasswordHash(tx, reset.UserID, passwordHash); err != nil {
			return nil, err
		}
		return deleteSessions(tx.Where("user_id = ?", reset.UserID))
	})
}

// hashResetCode uses a keyed hash, because an unkeyed hash of six digits is trivial to invert.
func (s *Service) hashResetCode(email, code string) []byte {
	mac := hmac.New(sha256.New, []byte(s.settings.TokenSecret))
	mac.Write([]byte("password-reset:" + email + ":" + code))
	return mac.Sum(nil)
}
