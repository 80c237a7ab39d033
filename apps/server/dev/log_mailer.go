package main

import (
	"context"
	"fmt"

	"inkfold/server/internal/mail"
)

// logMailer prints each message on one line, whatever LOG_LEVEL is.
type logMailer struct{}

func (logMailer) SendMessage(_ context.Context, message mail.Message) error {
	_, err := fmt.Printf("Mail to %s: %q\n", message.Recipient, message.Body)
	return err
}
