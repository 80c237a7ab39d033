package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"inkfold/server/internal/account"
	"inkfold/server/internal/media"
	"inkfold/server/internal/notesync"
)

const (
	cleanupPeriod     = 6 * time.Hour
	scheduleInterval  = 10 * time.Minute
	taskCheckInterval = 250 * time.Millisecond
	workerConcurrency = 4
)

// Worker executes the tasks of a Queue and schedules the periodic ones.
type Worker struct {
	queue        *Queue
	accounts     *account.Service
	cleanupTasks map[string]func(context.Context) error
	logger       *slog.Logger
}

// NewWorker returns a Worker for queue.
func NewWorker(
	queue *Queue, accounts *account.Service, notes *notesync.Service, mediaStore *media.Store, logger *slog.Logger,
) *Worker {
	return &Worker{
		queue:    queue,
		accounts: accounts,
		cleanupTasks: map[string]func(context.Context) error{
			"notes:purge-trash":               notes.PurgeTrash,
			"account:delete-expired-sessions": accounts.DeleteExpiredSessions,
			"media:delete-unreferenced-files": mediaStore.DeleteUnreferencedFiles,
			"media:delete-incomplete-uploads": mediaStore.DeleteIncompleteUploads,
		},
		logger: logger,
	}
}

// Run executes tasks until ctx ends, and then waits for the tasks in progress.
func (w *Worker) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(w.queue.redis, asynq.Config{
		Concurrency:       workerConcurrency,
		Queues:            map[string]int{w.queue.name: 1},
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{w.logger},
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			w.logger.ErrorContext(ctx, "task failed", "task", task.Type(), "error", err)
		}),
	})
	if err := server.Start(w.newServeMux()); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer server.Shutdown()

	ticks := time.Tick(scheduleInterval)
	for {
		w.scheduleCleanup(ctx)
		select {
		case <-ctx.Done():
			return nil
		case <-ticks:
		}
	}
}

func (w *Worker) newServeMux() *asynq.ServeMux {
	mux := asynq.NewServeMux()
	mux.HandleFunc(sendResetCodeTask, func(ctx context.Context, task *asynq.Task) error {
		return w.accounts.SendResetCode(ctx, string(task.Payload()))
	})
	for taskType, runTask := range w.cleanupTasks {
		mux.HandleFunc(taskType, func(ctx context.Context, _ *asynq.Task) error { return runTask(ctx) })
	}
	return mux
}

// scheduleCleanup enqueues the clean-up tasks of the current period. Every replica calls it; the
// task id names the period and is retained after completion, so each task runs once per period.
func (w *Worker) scheduleCleanup(ctx context.Context) {
	periodStart := time.Now().Truncate(cleanupPeriod).Unix()
	for taskType := range w.cleanupTasks {
		taskID := fmt.Sprintf("%s:%d", taskType, periodStart)
		err := w.queue.enqueueTask(ctx, asynq.NewTask(taskType, nil, asynq.TaskID(taskID), asynq.Retention(cleanupPeriod)))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) && ctx.Err() == nil {
			w.logger.WarnContext(ctx, "scheduling failed", "task", taskType, "error", err)
		}
	}
}
