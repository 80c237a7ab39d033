// Package mail sends plain-text email.
package mail

import (
	"context"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"

	"inkfold/server/internal/config"
)

// Message is one plain-text email.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Mailer delivers messages.
type Mailer interface {
	SendMessage(ctx context.Context, message Message) error
}

// SMTPMailer delivers messages through an SMTP server.
type SMTPMailer struct {
	client *gomail.Client
	sender *netmail.Address
}

// NewSMTPMailer validates settings. It does not connect until the first message.
func NewSMTPMailer(settings config.SMTP) (*SMTPMailer, error) {
	sender, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", settings.From, err)
	}
	options := []gomail.Option{gomail.WithPort(settings.Port)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST %q: %w", settings.Host, err)
	}
	return &SMTPMailer{client: client, sender: sender}, nil
}

// SendMessage delivers message over a new connection.
func (m *SMTPMailer) SendMessage(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	email.FromMailAddress(m.sender)
	if err := email.To(message.Recipient); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := m.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
