package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"inkfold/server/dev/scratchdb"
	"inkfold/server/internal/database"
	"inkfold/server/internal/testserver"
)

func TestReplicasThatStartTogetherMigrateOnce(t *testing.T) {
	t.Parallel()
	pool, err := database.Connect(t.Context(), testserver.NewSettings(t)["DATABASE_URL"], 3)
	require.NoError(t, err)
	defer pool.Close()

	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error { return database.Migrate(t.Context(), pool) })
	}

	require.NoError(t, replicas.Wait())
	var rowCount int
	require.NoError(t, pool.QueryRowContext(t.Context(), "SELECT count(*) FROM server_state").Scan(&rowCount))
	assert.Equal(t, 1, rowCount)
}

func TestUnreachablePostgresErrorNamesTheVariable(t *testing.T) {
	t.Parallel()
	proxy := testserver.StartPostgresProxy(t, scratchdb.GetDatabaseURL())
	proxy.SetState(testserver.Disconnecting)

	_, err := database.Connect(t.Context(), proxy.URL, 1)

	assert.ErrorContains(t, err, "DATABASE_URL")
}

func TestInvalidURLErrorOmitsThePassword(t *testing.T) {
	t.Parallel()
	_, postgresErr := database.Connect(t.Context(), "postgres://user:hunter2@host:port/name", 1)
	_, redisErr := database.NewRedisClient("redis://user:hunter2@host:port")

	for name, err := range map[string]error{"DATABASE_URL": postgresErr, "REDIS_URL": redisErr} {
		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}
