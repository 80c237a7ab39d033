package account

import (
	"context"
	"fmt"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"inkfold/server/internal/validation"
)

// maxPasswordBytes is the input limit of bcrypt, whose comparison ignores any further bytes.
const maxPasswordBytes = 72

// ChangePassword replaces the password and revokes every session except that of principal.
func (s *Service) ChangePassword(ctx context.Context, principal Principal, currentPassword, newPassword string) error {
	if err := validatePasswordLength("currentPassword", currentPassword); err != nil {
		return err
	}
	if err := validatePasswordLength("newPassword", newPassword); err != nil {
		return err
	}
	if _, err := s.verifyPassword(s.db.WithContext(ctx).Where("id = ?", principal.UserID), currentPassword); err != nil {
		return err
	}
	passwordHash, err := hashPassword(newPassword, s.settings.BcryptCost)
	if err != nil {
		return err
	}
	return s.runRevokingTransaction(ctx, func(tx *gorm.DB) ([]Session, error) {
		if err := setPasswordHash(tx, principal.UserID, passwordHash); err != nil {
			return nil, err
		}
		return deleteSessions(tx.Where("user_id = ? AND id <> ?", principal.UserID, principal.SessionID))
	})
}

// verifyPassword returns the user that userQuery selects if password is that user's.
func (s *Service) verifyPassword(userQuery *gorm.DB, password string) (User, error) {
	user := User{PasswordHash: s.dummyHash}
	if err := userQuery.Find(&user).Error; err != nil {
		return User{}, fmt.Errorf("find user: %w", err)
	}
	if bcrypt.CompareHashAndPassword([]byte(user.PasswordHash), []byte(password)) != nil {
		return User{}, ErrInvalidCredentials
	}
	return user, nil
}

func validatePasswordLength(field, password string) error {
	if len(password) > maxPasswordBytes {
		return &validation.Error{Field: field, Reason: fmt.Sprintf("maximum length is %d bytes as UTF-8", maxPasswordBytes)}
	}
	return nil
}

func hashPassword(password string, cost int) (string, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	if err != nil {
		return "", fmt.Errorf("hash password with BCRYPT_COST %d: %w", cost, err)
	}
	return string(passwordHash), nil
}

func setPasswordHash(tx *gorm.DB, userID, passwordHash string) error {
	if err := tx.Model(&User{ID: userID}).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("set password of user %s: %w", userID, err)
	}
	return nil
}
