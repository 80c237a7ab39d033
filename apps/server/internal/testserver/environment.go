// Package testserver runs real replicas for tests, each test on its own PostgreSQL database, Redis
// namespace and media directory. DATABASE_URL and REDIS_URL name the servers to use.
package testserver

import (
	"testing"

	"github.com/stretchr/testify/require"

	"inkfold/server/dev/scratchdb"
)

// Settings holds environment variables by name.
type Settings map[string]string

// NewSettings returns the settings of a new, empty deployment that is dropped after the test.
func NewSettings(t *testing.T) Settings {
	t.Helper()
	settings, err := scratchdb.CreateDeployment(t.Context(), "inkfold_test", t.TempDir())
	require.NoError(t, err, "the tests need PostgreSQL at DATABASE_URL and Redis at REDIS_URL")
	t.Cleanup(func() { require.NoError(t, scratchdb.DropDeployment(t.Context(), settings)) })
	// Parallel tests share the connection limit of one PostgreSQL server.
	settings["DATABASE_POOL_SIZE"] = "3"
	return settings
}
