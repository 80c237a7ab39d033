// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const (
	minTokenSecretBytes = 32
	// maxLiveHeartbeatInterval is what the API contract promises; the app reconnects after a silence.
	maxLiveHeartbeatInterval = 25 * time.Second
)

// Config holds every setting except those of the mail transport.
type Config struct {
	Host           string     `env:"HOST"`
	Port           int        `env:"PORT" envDefault:"8080"`
	CORSOrigins    []string   `env:"CORS_ORIGINS"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	LiveHeartbeatInterval time.Duration `env:"LIVE_HEARTBEAT_INTERVAL" envDefault:"25s"`

	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	RedisURL         string `env:"REDIS_URL,notEmpty"`
	RedisNamespace   string `env:"REDIS_NAMESPACE" envDefault:"inkfold"`
	MediaDirectory   string `env:"MEDIA_DIRECTORY,notEmpty"`

	Auth       Auth
	RateLimits RateLimits
	AI         AI
}

// Auth holds the settings of tokens and password hashes.
type Auth struct {
	TokenSecret         string        `env:"TOKEN_SECRET,notEmpty"`
	AccessTokenLifetime time.Duration `env:"ACCESS_TOKEN_LIFETIME" envDefault:"15m"`
	BcryptCost          int           `env:"BCRYPT_COST" envDefault:"12"`
}

// RateLimits holds the limits of the routes that take a password or a reset code.
type RateLimits struct {
	AuthRequestsPerMinute   int `env:"AUTH_REQUESTS_PER_MINUTE" envDefault:"30"`
	PasswordAttemptsPerHour int `env:"PASSWORD_ATTEMPTS_PER_HOUR" envDefault:"20"`
	ResetAttemptsPerDay     int `env:"RESET_ATTEMPTS_PER_DAY" envDefault:"10"`
}

// SMTP holds the settings of the mail transport.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Load parses and validates the settings in environment.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return settings, errors.Join(
		requireMinimum("the byte length of TOKEN_SECRET", len(settings.Auth.TokenSecret), minTokenSecretBytes),
		requireMinimum("ACCESS_TOKEN_LIFETIME", settings.Auth.AccessTokenLifetime, time.Second),
		requireMinimum("LIVE_HEARTBEAT_INTERVAL", settings.LiveHeartbeatInterval, time.Second),
		requireMaximum("LIVE_HEARTBEAT_INTERVAL", settings.LiveHeartbeatInterval, maxLiveHeartbeatInterval),
		requireMinimum("BCRYPT_COST", settings.Auth.BcryptCost, bcrypt.MinCost),
		requireMinimum("DATABASE_POOL_SIZE", settings.DatabasePoolSize, 2),
		requireMinimum("AUTH_REQUESTS_PER_MINUTE", settings.RateLimits.AuthRequestsPerMinute, 1),
		requireMinimum("PASSWORD_ATTEMPTS_PER_HOUR", settings.RateLimits.PasswordAttemptsPerHour, 1),
		requireMinimum("RESET_ATTEMPTS_PER_DAY", settings.RateLimits.ResetAttemptsPerDay, 1),
		settings.AI.validate(),
	)
}

// LoadSMTP parses the mail transport settings in environment.
func LoadSMTP(environment map[string]string) (SMTP, error) {
	return env.ParseAsWithOptions[SMTP](env.Options{Environment: environment})
}

func requireMinimum[T int | time.Duration](name string, value, minimum T) error {
	if value < minimum {
		return fmt.Errorf("%s is %v, expected at least %v", name, value, minimum)
	}
	return nil
}

func requireMaximum(name string, value, maximum time.Duration) error {
	if value > maximum {
		return fmt.Errorf("%s is %v, expected at most %v", name, value, maximum)
	}
	return nil
}
