package database

import (
	"errors"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
)

func init() {
	// The client's global logger writes unstructured lines. Callers log the returned errors instead.
	logging.Disable()
}

// NewRedisClient returns a client that connects on first use.
func NewRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error can quote the password.
		return nil, errors.New("REDIS_URL is not of the form redis://[user:password@]host[:port][/database]")
	}
	// Without this option, a call to an unresponsive server ignores the deadline of its context.
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
