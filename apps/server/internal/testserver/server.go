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

// Deployment is the storage, clock and mail server that replicas share.
type Deployment struct {
	Settings Settings
	Inbox    *Inbox

	t           *testing.T
	clockOffset atomic.Int64
}

// Server is a running replica.
type Server struct {
	*app.App
	*Deployment

	URL string
	// Stop shuts the replica down gracefully. The end of the test also calls it.
	Stop func()

	log lockedBuffer
}

// NewDeployment returns an empty deployment without a replica.
func NewDeployment(t *testing.T) *Deployment {
	t.Helper()
	return &Deployment{t: t, Settings: NewSettings(t), Inbox: StartInbox(t)}
}

// Start runs the first replica of a new deployment. overrides replace default settings.
func Start(t *testing.T, overrides ...Settings) *Server {
	t.Helper()
	deployment := NewDeployment(t)
	deployment.Settings = mergeSettings(deployment.Settings, overrides)
	return deployment.StartReplica()
}

// StartReplica runs a replica. overrides replace the deployment's settings for this replica only.
func (d *Deployment) StartReplica(overrides ...Settings) *Server {
	t := d.t
	t.Helper()
	replica := &Server{Deployment: d}
	settings, err := config.Load(mergeSettings(d.Settings, overrides))
	require.NoError(t, err)
	replica.App, err = app.New(t.Context(), app.Options{
		Config:  settings,
		Logger:  slog.New(slog.NewJSONHandler(&replica.log, nil)),
		Mailer:  d.Inbox.newMailer(),
		GetTime: func() time.Time { return time.Now().Add(time.Duration(d.clockOffset.Load())) },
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
func (d *Deployment) AdvanceClock(duration time.Duration) {
	d.clockOffset.Add(int64(duration))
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

func mergeSettings(base Settings, overrides []Settings) Settings {
	settings := maps.Clone(base)
	for _, override := range overrides {
		maps.Copy(settings, override)
	}
	return settings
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
