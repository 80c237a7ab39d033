package testserver

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/assert"

	"inkfold/server/dev/samplenote"
)

const pushInterval = 5 * time.Millisecond

// PushLoad pushes new notes continuously. Like the app, it repeats an operation until it is answered.
type PushLoad struct {
	client       *Client
	t            *testing.T
	successCount atomic.Int64
	failureCount atomic.Int64
	isStopping   atomic.Bool
	done         chan struct{}
	// acknowledged holds the sequence number of each accepted note by id.
	acknowledged map[any]int64
}

// StartPushLoad runs a PushLoad. The client's user must have no other writer.
func (c *Client) StartPushLoad() *PushLoad {
	load := &PushLoad{client: c, t: c.t, done: make(chan struct{}), acknowledged: map[any]int64{}}
	go load.pushNotes(c.t.Context())
	c.t.Cleanup(func() { <-load.done })
	return load
}

// WaitForSuccess waits until one more push is acknowledged.
func (l *PushLoad) WaitForSuccess() {
	l.t.Helper()
	initialCount := l.successCount.Load()
	WaitUntil(l.t, "a push succeeds", func() bool { return l.successCount.Load() > initialCount })
}

// WaitForFailure waits until one more push gets a 503 or no response.
func (l *PushLoad) WaitForFailure() {
	l.t.Helper()
	initialCount := l.failureCount.Load()
	WaitUntil(l.t, "a push fails", func() bool { return l.failureCount.Load() > initialCount })
}

// StopAndVerify fails the test unless the server holds exactly the acknowledged writes.
func (l *PushLoad) StopAndVerify() {
	l.t.Helper()
	l.WaitForSuccess()
	l.isStopping.Store(true)
	<-l.done
	stored := map[any]int64{}
	for index, note := range l.client.PullAllNotes() {
		assert.Equal(l.t, int64(index+1), note.SequenceNumber, "an operation was applied twice")
		stored[note.NoteID] = note.SequenceNumber
	}
	assert.Equal(l.t, l.acknowledged, stored)
}

func (l *PushLoad) pushNotes(ctx context.Context) {
	defer close(l.done)
	var operation samplenote.Object
	for ticks := time.Tick(pushInterval); ctx.Err() == nil; <-ticks {
		if operation == nil {
			if l.isStopping.Load() {
				return
			}
			operation = samplenote.NewOperation(samplenote.NewSnapshot("Load", "text"), 0)
		}
		if l.attemptPush(operation) {
			l.successCount.Add(1)
			operation = nil
		} else {
			l.failureCount.Add(1)
		}
	}
}

func (l *PushLoad) attemptPush(operation samplenote.Object) bool {
	request := l.client.NewRequest(http.MethodPost, "/sync/push", samplenote.NewPushRequest(l.client.DatabaseGeneration, operation))
	response, err := httpClient.Do(request)
	if err != nil {
		return false
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		assert.Equal(l.t, http.StatusServiceUnavailable, response.StatusCode)
		return false
	}
	var body pushResponse
	if json.UnmarshalRead(response.Body, &body) != nil {
		return false
	}
	assert.Equal(l.t, "accepted", body.Results[0].Status)
	l.acknowledged[operation["noteId"]] = body.Results[0].SequenceNumber
	return true
}
