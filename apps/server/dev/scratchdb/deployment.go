package scratchdb

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"path/filepath"
	"strings"
)

// CreateDeployment creates an empty database with a random name on the server of GetDatabaseURL.
// It returns the environment of a loopback server that uses it and keeps its files in directory.
func CreateDeployment(ctx context.Context, namePrefix, directory string) (map[string]string, error) {
	databaseURL, err := url.Parse(GetDatabaseURL())
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := namePrefix + "_" + strings.ToLower(rand.Text())
	databaseURL.Path = "/" + name
	if err := Create(ctx, databaseURL.String(), GetRedisURL()); err != nil {
		return nil, err
	}
	return map[string]string{
		"HOST":            "127.0.0.1",
		"PORT":            "0",
		"DATABASE_URL":    databaseURL.String(),
		"REDIS_URL":       GetRedisURL(),
		"REDIS_NAMESPACE": name,
		"MEDIA_DIRECTORY": filepath.Join(directory, "media"),
		"TMPDIR":          directory,
		"TOKEN_SECRET":    rand.Text() + rand.Text(),
		"BCRYPT_COST":     "4",
		"SMTP_HOST":       "smtp.invalid",
		"MAIL_FROM":       "noreply@inkfold.test",
	}, nil
}

// DropDeployment drops the database and the job queue of an environment from CreateDeployment.
func DropDeployment(ctx context.Context, environment map[string]string) error {
	return Drop(ctx, environment["DATABASE_URL"], environment["REDIS_URL"], environment["REDIS_NAMESPACE"])
}
