// Package testserver runs real replicas for tests, each test on its own PostgreSQL database, Redis
// namespace and media directory. DATABASE_URL and REDIS_URL name the servers to use.
package testserver

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"inkfold/server/dev/scratchdb"
)

// Settings holds environment variables by name.
type Settings map[string]string

// CreateDatabase returns the URL of an empty database that is dropped after the test.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	databaseURL, err := scratchdb.GenerateURL("inkfold_test")
	require.NoError(t, err)
	require.NoError(t, scratchdb.Create(t.Context(), databaseURL), "the tests need PostgreSQL at DATABASE_URL")
	t.Cleanup(func() { require.NoError(t, scratchdb.Drop(context.WithoutCancel(t.Context()), databaseURL)) })
	return databaseURL
}

// NewSettings returns the settings of a new, isolated deployment.
func NewSettings(t *testing.T) Settings {
	t.Helper()
	databaseURL := CreateDatabase(t)
	namespace, err := scratchdb.GetName(databaseURL)
	require.NoError(t, err)
	redisURL := scratchdb.GetRedisURL()
	require.NoError(t, scratchdb.PingRedis(t.Context(), redisURL), "the tests need Redis at REDIS_URL")
	t.Cleanup(func() { require.NoError(t, scratchdb.DropQueue(redisURL, namespace)) })
	return Settings{
		"HOST":               "127.0.0.1",
		"PORT":               "0",
		"DATABASE_URL":       databaseURL,
		"DATABASE_POOL_SIZE": "3",
		"REDIS_URL":          redisURL,
		"REDIS_NAMESPACE":    namespace,
		"MEDIA_DIRECTORY":    t.TempDir(),
		"TOKEN_SECRET":       "test-token-secret-of-at-least-32-bytes",
		"BCRYPT_COST":        "4",
	}
}
