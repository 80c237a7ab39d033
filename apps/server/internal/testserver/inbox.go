package testserver

import (
	"io"
	"net"
	"net/netip"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"inkfold/server/internal/config"
	"inkfold/server/internal/mail"
)

const inboxCapacity = 100

// ReceivedMail is a message as the SMTP server received it.
type ReceivedMail struct {
	Recipient string
	Data      string
}

// Inbox is a local SMTP server without TLS.
type Inbox struct {
	// Settings lets a mailer deliver to the inbox.
	Settings config.SMTP

	t        *testing.T
	messages chan ReceivedMail
}

// StartInbox runs an Inbox until the end of the test.
func StartInbox(t *testing.T) *Inbox {
	t.Helper()
	listener := listenOnLoopback(t)
	port := int(netip.MustParseAddrPort(listener.Addr().String()).Port())
	inbox := &Inbox{
		Settings: config.SMTP{Host: "127.0.0.1", Port: port, Security: "none", From: "Inkfold <noreply@inkfold.test>"},
		t:        t,
		messages: make(chan ReceivedMail, inboxCapacity),
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{messages: inbox.messages}, nil
	}))
	// Serve returns when the end of the test closes the listener.
	go func() { _ = server.Serve(listener) }()
	return inbox
}

// ReceiveMail waits for the next message.
func (i *Inbox) ReceiveMail() ReceivedMail {
	i.t.Helper()
	select {
	case message := <-i.messages:
		return message
	case <-time.After(WaitTimeout):
		require.FailNow(i.t, "timeout while waiting for mail")
		return ReceivedMail{}
	}
}

func (i *Inbox) newMailer() *mail.SMTPMailer {
	mailer, err := mail.NewSMTPMailer(i.Settings)
	require.NoError(i.t, err)
	return mailer
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return listener
}

type smtpSession struct {
	messages  chan<- ReceivedMail
	recipient string
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.messages <- ReceivedMail{Recipient: s.recipient, Data: string(data)}
	return err
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
