package database_test

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"inkfold/server/dev/scratchdb"
	"inkfold/server/internal/database"
	"inkfold/server/internal/testserver"
	"inkfold/server/migrations"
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

func TestUpgradeFromTheFirstSchemaKeepsMediaFilesInUse(t *testing.T) {
	t.Parallel()
	pool, err := database.Connect(t.Context(), testserver.NewSettings(t)["DATABASE_URL"], 2)
	require.NoError(t, err)
	defer pool.Close()
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), 1)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), `
		INSERT INTO users VALUES (gen_random_uuid(), 'ada@inkfold.test', '', 0, now());
		INSERT INTO media_files SELECT id, gen_random_uuid(), '2000-01-01' FROM users`)
	require.NoError(t, err)

	require.NoError(t, database.Migrate(t.Context(), pool))

	var rowCount int
	require.NoError(t, pool.QueryRowContext(t.Context(), "SELECT count(*) FROM media_files WHERE unreferenced_since IS NULL").Scan(&rowCount))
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
