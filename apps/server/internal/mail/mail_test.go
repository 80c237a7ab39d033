package mail_test

import (
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/internal/config"
	"inkfold/server/internal/mail"
	"inkfold/server/internal/testserver"
)

var sampleMessage = mail.Message{Recipient: "ada@inkfold.test", Subject: "Your code", Body: "123456"}

func TestMessageArrivesWithItsSenderAndSubject(t *testing.T) {
	inbox := testserver.StartInbox(t)
	mailer, err := mail.NewSMTPMailer(inbox.Settings)
	require.NoError(t, err)

	require.NoError(t, mailer.SendMessage(t.Context(), sampleMessage))

	message, err := netmail.ReadMessage(strings.NewReader(inbox.ReceiveMail().Data))
	require.NoError(t, err)
	assert.Equal(t, `"Inkfold" <noreply@inkfold.test>`, message.Header.Get("From"))
	assert.Equal(t, "Your code", message.Header.Get("Subject"))
}

func TestMessageIsNotSentInPlainTextWhenTLSIsRequired(t *testing.T) {
	settings := testserver.StartInbox(t).Settings

	for _, settings.Security = range []string{"starttls", "tls"} {
		mailer, err := mail.NewSMTPMailer(settings)
		require.NoError(t, err)

		assert.Regexp(t, "(?i)tls", mailer.SendMessage(t.Context(), sampleMessage))
	}
}

func TestUnknownSecurityModeIsRefused(t *testing.T) {
	_, err := mail.NewSMTPMailer(config.SMTP{Security: "ssl", From: "noreply@inkfold.test"})

	assert.ErrorContains(t, err, "SMTP_SECURITY")
}
