// Package scratchdb creates and drops the databases of development servers, tests and benchmarks.
package scratchdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/hibiken/asynq"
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

// GenerateURL returns the URL of a new database name on the server of GetDatabaseURL.
func GenerateURL(namePrefix string) (string, error) {
	databaseURL, err := url.Parse(GetDatabaseURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + namePrefix + "_" + strings.ToLower(rand.Text())
	return databaseURL.String(), nil
}

// GetName returns the name of the database in databaseURL.
func GetName(databaseURL string) (string, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return connectionConfig.Database, nil
}

// Create creates the database in databaseURL unless it exists.
func Create(ctx context.Context, databaseURL string) error {
	pool, err := database.Connect(ctx, databaseURL, 1)
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == unknownDatabaseSQLState {
		return executeOnServer(ctx, databaseURL, "CREATE DATABASE %s ENCODING 'UTF8' TEMPLATE template0")
	}
	if err != nil {
		return err
	}
	return pool.Close()
}

// Drop drops the database in databaseURL and disconnects its clients.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// PingRedis returns an error that names REDIS_URL if Redis is unreachable.
func PingRedis(ctx context.Context, redisURL string) error {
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

// DropQueue deletes the job queue of a Redis namespace, whose keys would otherwise never expire.
func DropQueue(redisURL, namespace string) error {
	client, err := database.NewRedisClient(redisURL)
	if err != nil {
		return err
	}
	defer client.Close()
	inspector := asynq.NewInspectorFromRedisClient(client)
	queues, err := inspector.Queues()
	if err != nil || !slices.Contains(queues, namespace) {
		return err
	}
	if _, err := inspector.DeleteAllCompletedTasks(namespace); err != nil {
		return fmt.Errorf("delete completed tasks of queue %s: %w", namespace, err)
	}
	return inspector.DeleteQueue(namespace, true)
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
