// Package ratelimit counts attempts in Redis, so that a limit holds across replicas.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
)

const redisTimeout = 2 * time.Second

// ErrUnavailable means that Redis did not answer. The attempt is refused, because an outage must
// not allow unlimited password guesses.
var ErrUnavailable = errors.New("the rate limiter is unavailable")

// Limit allows Count attempts per Period for each subject.
type Limit struct {
	Name   string
	Count  int
	Period time.Duration
}

// ExceededError means that a subject has no attempt left.
type ExceededError struct {
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit exceeded, retry after %s", e.RetryAfter.Round(time.Second))
}

// Limiter enforces limits under one Redis key namespace.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
}

// NewLimiter returns a Limiter whose keys include namespace.
func NewLimiter(client *redis.Client, namespace string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace}
}

// ConsumeAttempt counts one attempt of subject. It returns an *ExceededError past the limit.
func (l *Limiter) ConsumeAttempt(ctx context.Context, limit Limit, subject string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	result, err := l.limiter.Allow(ctx, l.formatKey(limit, subject), redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period})
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	if result.Allowed == 0 {
		return &ExceededError{RetryAfter: result.RetryAfter}
	}
	return nil
}

// ResetAttempts forgets the attempts of subject.
func (l *Limiter) ResetAttempts(ctx context.Context, limit Limit, subject string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	return l.limiter.Reset(ctx, l.formatKey(limit, subject))
}

func (l *Limiter) formatKey(limit Limit, subject string) string {
	return fmt.Sprintf("%s:%s:%x", l.namespace, limit.Name, sha256.Sum256([]byte(subject)))
}
