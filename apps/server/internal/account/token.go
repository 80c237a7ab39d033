package account

import (
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
)

// Separate audiences keep one kind of token from being used as the other.
const (
	accessAudience  = "inkfold:access"
	refreshAudience = "inkfold:refresh"
)

// ErrTokenExpired is the ErrInvalidToken of an access token that has a valid signature.
var ErrTokenExpired = fmt.Errorf("%w: %w", ErrInvalidToken, jwt.ErrTokenExpired)

// Principal identifies the user and the session of a request.
type Principal struct {
	UserID    string
	SessionID string
}

type tokenClaims struct {
	jwt.RegisteredClaims

	SessionID string `json:"sid"`
}

func (s *Service) signAccessToken(principal Principal) (string, error) {
	return s.signToken(principal, accessAudience, jwt.NewNumericDate(s.db.NowFunc().Add(s.settings.AccessTokenLifetime)))
}

// signRefreshToken sets no expiry: the session row decides how long the token is valid.
func (s *Service) signRefreshToken(principal Principal) (string, error) {
	return s.signToken(principal, refreshAudience, nil)
}

func (s *Service) signToken(principal Principal, audience string, expiresAt *jwt.NumericDate) (string, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   principal.UserID,
			Audience:  jwt.ClaimStrings{audience},
			ExpiresAt: expiresAt,
		},
		SessionID: principal.SessionID,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.settings.TokenSecret))
	if err != nil {
		return "", fmt.Errorf("sign token for audience %s: %w", audience, err)
	}
	return token, nil
}

func (s *Service) parseToken(token, audience string) (Principal, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.settings.TokenSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(s.db.NowFunc),
	)
	if errors.Is(err, jwt.ErrTokenExpired) {
		return Principal{}, ErrTokenExpired
	}
	if err != nil {
		return Principal{}, ErrInvalidToken
	}
	return Principal{UserID: claims.Subject, SessionID: claims.SessionID}, nil
}
