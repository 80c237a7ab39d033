package jobs_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/dev/samplenote"
	"inkfold/server/internal/testserver"
)

const (
	day              = 24 * time.Hour
	cleanupTaskCount = 4
)

// startIdleServer returns a server whose start-up clean-up has finished.
func startIdleServer(t *testing.T) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server := testserver.Start(t, testserver.Settings{"ACCESS_TOKEN_LIFETIME": "10000h"})
	waitForCleanup(t, server)
	return server, server.RegisterUser()
}

func waitForCleanup(t *testing.T, server *testserver.Server) {
	t.Helper()
	testserver.WaitUntil(t, "the clean-up tasks complete", func() bool {
		tasks, err := asynq.NewInspectorFromRedisClient(server.Redis).ListCompletedTasks(server.Config.RedisNamespace)
		return err == nil && len(tasks) >= cleanupTaskCount
	})
}

// runCleanupAfter expires the retained task ids, so that a new replica schedules the tasks again.
func runCleanupAfter(t *testing.T, server *testserver.Server, duration time.Duration) {
	t.Helper()
	server.AdvanceClock(duration)
	_, err := asynq.NewInspectorFromRedisClient(server.Redis).DeleteAllCompletedTasks(server.Config.RedisNamespace)
	require.NoError(t, err)
	server.StartReplica()
	waitForCleanup(t, server)
}

func newTrashedSnapshot() samplenote.Object {
	return samplenote.NewSnapshot("Old list", "milk").With("state", "trashed").With("trashedAt", 0)
}

func newSnapshotWithAttachment(attachment samplenote.Object) samplenote.Object {
	return samplenote.NewSnapshot("Sketch", "text").With("attachments", []samplenote.Object{attachment})
}

func isPurged(client *testserver.Client) bool {
	return string(client.PullAllNotes()[0].Snapshot) == "null"
}

func TestTrashIsPurged30DaysAfterTheServerReceivedTheTrashing(t *testing.T) {
	t.Parallel()
	server, client := startIdleServer(t)
	snapshot := newTrashedSnapshot()
	client.PushSnapshot(snapshot, 0)
	runCleanupAfter(t, server, 29*day)
	require.False(t, isPurged(client))
	client.PushSnapshot(snapshot.With("colour", "red"), 1)
	connection := client.ConnectLive()

	runCleanupAfter(t, server, day)

	assert.True(t, isPurged(client))
	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeChanged, SequenceNumber: 3}, connection.ReadEvent())
}

func TestTrashingANoteAgainRestartsItsRetention(t *testing.T) {
	t.Parallel()
	server, client := startIdleServer(t)
	snapshot := newTrashedSnapshot()
	client.PushSnapshot(snapshot, 0)
	server.AdvanceClock(29 * day)
	// An offline device coalesces the restore and the second trashing into one operation.
	client.PushSnapshot(snapshot.With("trashedAt", 1), 1)

	runCleanupAfter(t, server, 29*day)

	assert.False(t, isPurged(client))
}

func TestRestoringANoteCancelsItsPurge(t *testing.T) {
	t.Parallel()
	server, client := startIdleServer(t)
	snapshot := newTrashedSnapshot()
	client.PushSnapshot(snapshot, 0)
	client.PushSnapshot(snapshot.With("state", "active"), 1)

	runCleanupAfter(t, server, 31*day)

	assert.False(t, isPurged(client))
}

func TestMediaFileIsKeptOnlyWhileANoteOfItsOwnerRefersToIt(t *testing.T) {
	t.Parallel()
	server, client := startIdleServer(t)
	imageID, strokesID, unusedID := client.UploadMedia(nil), client.UploadMedia(nil), client.UploadMedia(nil)
	drawing := samplenote.NewAttachment(imageID).With("strokesMediaId", strokesID)
	original, duplicate := newSnapshotWithAttachment(drawing), newSnapshotWithAttachment(drawing)
	client.PushSnapshot(original, 0)
	client.PushSnapshot(duplicate, 0)
	client.PushOperations(samplenote.NewOperation(original, 1).With("snapshot", nil))
	lateSnapshot := newSnapshotWithAttachment(samplenote.NewAttachment(unusedID))
	server.RegisterUser().PushSnapshot(lateSnapshot, 0)
	runCleanupAfter(t, server, 0)

	runCleanupAfter(t, server, 31*day)

	client.DownloadMedia(imageID).RequireStatus(http.StatusOK)
	client.DownloadMedia(strokesID).RequireStatus(http.StatusOK)
	client.DownloadMedia(unusedID).RequireStatus(http.StatusNotFound)
	assert.Equal(t, []string{unusedID}, client.PushSnapshot(lateSnapshot, 0).MissingMediaIDs)
}

func TestMediaFileIsDeleted30DaysAfterItsLastReferenceEnds(t *testing.T) {
	t.Parallel()
	server, client := startIdleServer(t)
	mediaID := client.UploadMedia([]byte("photo"))
	snapshot := newSnapshotWithAttachment(samplenote.NewAttachment(mediaID))
	client.PushSnapshot(snapshot, 0)
	server.AdvanceClock(40 * day)
	client.PushOperations(samplenote.NewOperation(snapshot, 1).With("snapshot", nil))
	runCleanupAfter(t, server, 0)
	runCleanupAfter(t, server, 29*day)
	client.DownloadMedia(mediaID).RequireStatus(http.StatusOK)

	runCleanupAfter(t, server, day)

	client.DownloadMedia(mediaID).RequireStatus(http.StatusNotFound)
}

func TestBriefReferenceRestartsTheRetentionOfAMediaFile(t *testing.T) {
	t.Parallel()
	server, client := startIdleServer(t)
	mediaID := client.UploadMedia([]byte("photo"))
	runCleanupAfter(t, server, 0)
	server.AdvanceClock(29 * day)
	snapshot := newSnapshotWithAttachment(samplenote.NewAttachment(mediaID))
	client.PushSnapshot(snapshot, 0)
	client.PushOperations(samplenote.NewOperation(snapshot, 1).With("snapshot", nil))

	runCleanupAfter(t, server, 2*day)

	client.DownloadMedia(mediaID).RequireStatus(http.StatusOK)
}

func TestIncompleteUploadIsDeletedAfterADay(t *testing.T) {
	t.Parallel()
	server, _ := startIdleServer(t)
	path := filepath.Join(server.Config.MediaDirectory, "uploads", "partial")
	require.NoError(t, os.WriteFile(path, nil, 0o600))
	runCleanupAfter(t, server, 23*time.Hour)
	require.FileExists(t, path)

	runCleanupAfter(t, server, 2*time.Hour)

	assert.NoFileExists(t, path)
}

func TestExpiredSessionIsDeleted(t *testing.T) {
	t.Parallel()
	server, idlePhone := startIdleServer(t)
	server.AdvanceClock(100 * day)
	tablet := server.AddDevice(idlePhone)

	runCleanupAfter(t, server, 81*day)

	var sessionIDs []string
	require.NoError(t, server.DB.Table("sessions").Pluck("id", &sessionIDs).Error)
	assert.Equal(t, []string{tablet.SessionID}, sessionIDs)
}
