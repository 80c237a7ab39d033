// Package app assembles one replica of the server and runs it.
package app

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"slices"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"inkfold/server/internal/account"
	"inkfold/server/internal/ai"
	"inkfold/server/internal/config"
	"inkfold/server/internal/database"
	"inkfold/server/internal/httpapi"
	"inkfold/server/internal/jobs"
	"inkfold/server/internal/mail"
	"inkfold/server/internal/media"
	"inkfold/server/internal/notesync"
	"inkfold/server/internal/ratelimit"
	"inkfold/server/internal/syncevents"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Options holds what an entry point chooses.
type Options struct {
	Config config.Config
	Logger *slog.Logger
	Mailer mail.Mailer
	// GetTime is the clock of tokens, sessions and retention periods.
	GetTime func() time.Time
}

// App is one replica: an HTTP server, a live event hub and a job worker.
type App struct {
	httpapi.Dependencies

	Router   *gin.Engine
	listener net.Listener
	closers  []io.Closer
}

// New connects to PostgreSQL, migrates it and binds the port. Redis may be down.
func New(ctx context.Context, options Options) (*App, error) {
	a := &App{Dependencies: httpapi.Dependencies{Config: options.Config, Logger: options.Logger}}
	err := a.openStorage(ctx, options.GetTime)
	if err == nil {
		err = a.createServices(options.Mailer)
	}
	if err == nil {
		err = a.bindPort(ctx)
	}
	if err != nil {
		return nil, errors.Join(err, a.closeStorage())
	}
	return a, nil
}

// Addr returns the address that the replica listens on.
func (a *App) Addr() net.Addr {
	return a.listener.Addr()
}

// Run serves until ctx ends. It then lets requests and tasks in progress finish, closes live
// connections and releases every resource.
func (a *App) Run(ctx context.Context) error {
	// The hub outlives the HTTP server, so that the last requests still announce their writes.
	hubCtx, stopHub := context.WithCancel(context.WithoutCancel(ctx))
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		defer stopHub()
		return a.serveHTTP(ctx)
	})
	group.Go(func() error {
		return jobs.NewWorker(a.Jobs, a.Accounts, a.Notes, a.Media, a.Logger).Run(ctx)
	})
	a.Hub.Run(hubCtx)
	return errors.Join(group.Wait(), a.closeStorage())
}

func (a *App) openStorage(ctx context.Context, getTime func() time.Time) error {
	pool, err := database.Connect(ctx, a.Config.DatabaseURL, a.Config.DatabasePoolSize)
	if err != nil {
		return err
	}
	a.closers = append(a.closers, pool)
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	if a.DB, err = database.NewORM(pool, getTime); err != nil {
		return err
	}
	if a.Redis, err = database.NewRedisClient(a.Config.RedisURL); err != nil {
		return err
	}
	a.closers = append(a.closers, a.Redis)
	if a.Media, err = media.OpenStore(a.DB, a.Config.MediaDirectory); err != nil {
		return err
	}
	a.closers = append(a.closers, a.Media)
	return nil
}

func (a *App) closeStorage() error {
	var err error
	for _, closer := range slices.Backward(a.closers) {
		err = errors.Join(err, closer.Close())
	}
	return err
}

func (a *App) createServices(mailer mail.Mailer) (err error) {
	namespace := a.Config.RedisNamespace
	a.Hub = syncevents.NewHub(a.DB, a.Redis, namespace, a.Logger)
	a.Jobs = jobs.NewQueue(a.Redis, namespace)
	a.Limiter = ratelimit.NewLimiter(a.Redis, namespace)
	a.AI = ai.NewService(a.Config.AI)
	a.Notes = notesync.NewService(a.DB, a.Hub)
	if a.Accounts, err = account.NewService(a.DB, a.Config.Auth, a.Hub, a.Media, mailer); err != nil {
		return err
	}
	a.Router, err = httpapi.NewRouter(a.Dependencies)
	return err
}

func (a *App) bindPort(ctx context.Context) (err error) {
	address := net.JoinHostPort(a.Config.Host, strconv.Itoa(a.Config.Port))
	if a.listener, err = new(net.ListenConfig).Listen(ctx, "tcp", address); err != nil {
		return fmt.Errorf("bind HOST and PORT: %w", err)
	}
	return nil
}

func (a *App) serveHTTP(ctx context.Context) error {
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(a.listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		a.Logger.WarnContext(ctx, "aborting the requests that outlasted the shutdown timeout", "error", err)
		return server.Close()
	}
	return nil
}
