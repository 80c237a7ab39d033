// Package jobs runs background work through asynq: password reset mail and periodic clean-up.
// A task can run more than once, so every handler is idempotent.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	sendResetCodeTask = "account:send-reset-code"
	enqueueTimeout    = 2 * time.Second
	maxRetryCount     = 5
)

// ErrUnavailable means that Redis did not accept a task.
var ErrUnavailable = errors.New("the job queue is unavailable")

// Queue enqueues tasks for the workers of all replicas.
type Queue struct {
	redis  *redis.Client
	client *asynq.Client
	name   string
}

// NewQueue returns the queue that is named after namespace.
func NewQueue(redisClient *redis.Client, namespace string) *Queue {
	return &Queue{redis: redisClient, client: asynq.NewClientFromRedisClient(redisClient), name: namespace}
}

// EnqueueResetCode requests a password reset mail. The worker looks up the account and creates the
// code, so the caller's response time reveals nothing and the code never reaches Redis.
func (q *Queue) EnqueueResetCode(ctx context.Context, email string) error {
	return q.enqueueTask(ctx, asynq.NewTask(sendResetCodeTask, []byte(email)))
}

func (q *Queue) enqueueTask(ctx context.Context, task *asynq.Task) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name), asynq.MaxRetry(maxRetryCount)); err != nil {
		return fmt.Errorf("%w: enqueue %s: %w", ErrUnavailable, task.Type(), err)
	}
	return nil
}
