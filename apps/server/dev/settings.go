package main

import (
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"

	"inkfold/server/dev/scratchdb"
	"inkfold/server/internal/config"
)

// loadSettings reads the environment over defaults that suit one developer and automated tests.
func loadSettings() (config.Config, error) {
	connectionConfig, err := pgx.ParseConfig(scratchdb.GetDatabaseURL())
	if err != nil {
		return config.Config{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	environment := map[string]string{
		"DATABASE_URL":               scratchdb.GetDatabaseURL(),
		"DATABASE_POOL_SIZE":         "4",
		"REDIS_URL":                  scratchdb.GetRedisURL(),
		"REDIS_NAMESPACE":            connectionConfig.Database,
		"MEDIA_DIRECTORY":            ".data/media",
		"CORS_ORIGINS":               "http://localhost:8082,http://127.0.0.1:8082",
		"TOKEN_SECRET":               "inkfold-development-only-token-secret",
		"BCRYPT_COST":                "4",
		"AUTH_REQUESTS_PER_MINUTE":   "100000",
		"PASSWORD_ATTEMPTS_PER_HOUR": "1000",
	}
	for name, value := range env.ToMap(os.Environ()) {
		if value != "" {
			environment[name] = value
		}
	}
	return config.Load(environment)
}
