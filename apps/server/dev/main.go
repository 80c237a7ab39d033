// Command dev runs the server for local development: it has default settings, creates its
// database, prints mail instead of sending it and adds a test login.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"inkfold/server/dev/sampleai"
	"inkfold/server/dev/scratchdb"
	"inkfold/server/internal/app"
	"inkfold/server/internal/config"
)

func main() {
	shouldDropDatabase := flag.Bool("drop-database", false, "drop the database in DATABASE_URL and the job queue on exit")
	flag.Parse()
	if err := runWithDatabase(*shouldDropDatabase); err != nil {
		// A connection error has one line per attempted address.
		fmt.Fprintln(os.Stderr, "Inkfold server stopped:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runWithDatabase(shouldDropDatabase bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := loadSettings()
	if err != nil {
		return err
	}
	if err := scratchdb.Create(ctx, settings.DatabaseURL, settings.RedisURL); err != nil {
		return err
	}
	err = runServer(ctx, settings)
	if shouldDropDatabase {
		return errors.Join(err, scratchdb.Drop(ctx, settings.DatabaseURL, settings.RedisURL, settings.RedisNamespace))
	}
	return err
}

func runServer(ctx context.Context, settings config.Config) error {
	if settings.AI.BaseURL == "" && settings.AI.TranscriptionURL == "" {
		provider := sampleai.Start()
		defer provider.Close()
		settings.AI = provider.Configure(settings.AI)
	}
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	server, err := app.New(ctx, app.Options{Config: settings, Logger: logger, Mailer: logMailer{}, GetTime: time.Now})
	if err != nil {
		return err
	}
	if err := createTestLogin(ctx, server.Accounts); err != nil {
		return err
	}
	address := strings.Replace(server.Addr().String(), "[::]", "localhost", 1)
	fmt.Printf("Inkfold server listening on http://%s (test login: %s, password %s)\n", address, testEmail, testPassword)
	return server.Run(ctx)
}
