// Package scratchdb creates and drops the databases of development servers, tests and benchmarks.
package scratchdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"inkfold/server/internal/database"
)

const (
	// defaultDatabaseURL connects as psql does: over the local socket, as the current user.
	defaultDatabaseURL = "postgres:///inkfold_dev"
	defaultRedisURL    = "redis://127.0.0.1:6379"

	connectTimeout          = 10 * time.Second
	unknownDatabaseSQLState = "3D000"
)

// GetDatabaseURL returns DATABASE_URL, or the URL of the local development database.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

// GetRedisURL returns REDIS_URL, or the URL of a local Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL)
}

// Create checks that Redis is reachable and creates the database in databaseURL unless it exists.
func Create(ctx context.Context, databaseURL, redisURL string) error {
	if err := pingRedis(ctx, redisURL); err != nil {
		return err
	}
	pool, err := database.Connect(ctx, databaseURL, 1)
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == unknownDatabaseSQLState {
		return executeOnServer(ctx, databaseURL, "CREATE DATABASE %s ENCODING 'UTF8' TEMPLATE template0")
	}
	if err != nil {
		return err
	}
	return pool.Close()
}

// Drop deletes the database in databaseURL and the job queue of namespace, even if ctx has ended.
func Drop(ctx context.Context, databaseURL, redisURL, namespace string) error {
	ctx = context.WithoutCancel(ctx)
	return errors.Join(
		executeOnServer(ctx, databaseURL, "DROP DATABASE %s WITH (FORCE)"),
		dropQueue(ctx, redisURL, namespace),
	)
}

func pingRedis(ctx context.Context, redisURL string) error {
	client, err := database.NewRedisClient(redisURL)
	if err != nil {
		return err
	}
	defer client.Close()
	if err := client.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("connect to Redis at REDIS_URL: %w", err)
	}
	return nil
}

// dropQueue deletes by key pattern, because asynq refuses to delete a queue whose worker was killed
// during a task.
func dropQueue(ctx context.Context, redisURL, namespace string) error {
	client, err := database.NewRedisClient(redisURL)
	if err != nil {
		return err
	}
	defer client.Close()
	keys, err := client.Keys(ctx, "asynq:{"+namespace+"}:*").Result()
	if err != nil || len(keys) == 0 {
		return err
	}
	return errors.Join(client.Del(ctx, keys...).Err(), client.SRem(ctx, "asynq:queues", namespace).Err())
}

// executeOnServer runs statementFormat, with the database's name, from the maintenance database.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{connectionConfig.Database}.Sanitize())
	connectionConfig.Database = "postgres"
	connectionConfig.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		_, err = connection.Exec(ctx, statement)
		err = errors.Join(err, connection.Close(ctx))
	}
	if err != nil {
		return fmt.Errorf("%s on the server at DATABASE_URL: %w", statement, err)
	}
	return nil
}
