package main

import (
	"context"
	"errors"

	"inkfold/server/internal/account"
)

const (
	testEmail    = "demo@inkfold.test"
	testPassword = "inkfold-demo"
)

// createTestLogin creates the test account, without a session, unless it exists.
func createTestLogin(ctx context.Context, accounts *account.Service) error {
	grant, err := accounts.Register(ctx, testEmail, testPassword, account.Device{})
	if errors.Is(err, account.ErrEmailTaken) {
		return nil
	}
	if err != nil {
		return err
	}
	return accounts.Logout(ctx, grant.RefreshToken)
}
