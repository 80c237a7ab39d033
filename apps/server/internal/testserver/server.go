package testserver

import (
	"context"
	"log/slog"
	"maps"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"inkfold/server/internal/app"
	"inkfold/server/internal/config"
)

// WaitTimeout bounds a wait for something that a correct server does much sooner.
const WaitTimeout = 30 * time.Second

// Server is a running replica.
type Server struct {
	*app.App

	URL string
	// Inbox is the local SMTP server that receives the replica's mail.
	Inbox *Inbox
	// Stop shuts the replica down gracefully. The end of the test also calls it.
	Stop func()

	t           *testing.T
	settings    Settings
	clockOffset *atomic.Int64
	log         lockedBuffer
}

// Start runs the first replica of a new deployment. overrides replace default settings.
func Start(t *testing.T, overrides ...Settings) *Server {
	t.Helper()
	template := &Server{t: t, settings: NewSettings(t), Inbox: StartInbox(t), clockOffset: new(atomic.Int64)}
	return template.StartReplica(overrides...)
}

// StartReplica runs another replica with the storage, clock and inbox of s.
func (s *Server) StartReplica(overrides ...Settings) *Server {
	t := s.t
	t.Helper()
	replica := &Server{t: t, settings: maps.Clone(s.settings), Inbox: s.Inbox, clockOffset: s.clockOffset}
	for _, override := range overrides {
		maps.Copy(replica.settings, override)
	}
	settings, err := config.Load(replica.settings)
	require.NoError(t, err)
	replica.App, err = app.New(t.Context(), app.Options{
		Config:  settings,
		Logger:  slog.New(slog.NewJSONHandler(&replica.log, nil)),
		Mailer:  s.Inbox.newMailer(),
		GetTime: func() time.Time { return time.Now().Add(time.Duration(s.clockOffset.Load())) },
	})
	require.NoError(t, err)
	replica.URL = "http://" + replica.Addr().String()

	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	runErrors := make(chan error, 1)
	go func() { runErrors <- replica.Run(ctx) }()
	replica.Stop = sync.OnceFunc(func() {
		cancel()
		require.NoError(t, <-runErrors)
	})
	t.Cleanup(func() {
		replica.Stop()
		if t.Failed() {
			t.Log("server log:\n" + replica.ReadLog())
		}
	})
	return replica
}

// AdvanceClock moves the clock of every replica of the deployment forward.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// ReadLog returns everything that the replica has logged.
func (s *Server) ReadLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.text.String()
}

// WaitUntil polls condition until it is true, and fails the test after WaitTimeout.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(WaitTimeout)
	for ticks := time.Tick(10 * time.Millisecond); !condition(); <-ticks {
		require.False(t, time.Now().After(deadline), "timeout while waiting until %s", description)
	}
}

type lockedBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *lockedBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}
