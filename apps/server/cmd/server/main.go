// Command server is the production entry point of the Inkfold server.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"runtime"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"inkfold/server/internal/app"
	"inkfold/server/internal/config"
	"inkfold/server/internal/mail"
)

// heapBallastBytes acts as a minimum heap size, for which Go has no setting. The live heap is about
// 3 MB, so the collector would otherwise run several times during each large push or pull.
const heapBallastBytes = 16 << 20

func main() {
	var logLevel slog.LevelVar
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: &logLevel}))
	if err := runServer(logger, &logLevel); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger, logLevel *slog.LevelVar) error {
	defer runtime.KeepAlive(make([]byte, heapBallastBytes))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	environment := env.ToMap(os.Environ())
	settings, settingsErr := config.Load(environment)
	smtpSettings, smtpErr := config.LoadSMTP(environment)
	if err := errors.Join(settingsErr, smtpErr); err != nil {
		return err
	}
	logLevel.Set(settings.LogLevel)
	mailer, err := mail.NewSMTPMailer(smtpSettings)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, app.Options{Config: settings, Logger: logger, Mailer: mailer, GetTime: time.Now})
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "listening", "address", server.Addr().String())
	return server.Run(ctx)
}
