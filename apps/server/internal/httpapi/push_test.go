package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/dev/samplenote"
	"inkfold/server/internal/testserver"
)

func newSnapshot() samplenote.Object {
	return samplenote.NewSnapshot("Groceries", "milk\neggs")
}

func newSnapshotWithMedia(mediaIDs ...string) samplenote.Object {
	var attachments []samplenote.Object
	for _, mediaID := range mediaIDs {
		attachments = append(attachments, samplenote.NewAttachment(mediaID))
	}
	return newSnapshot().With("attachments", attachments)
}

func newOperations(count int) []samplenote.Object {
	operations := make([]samplenote.Object, count)
	for index := range operations {
		operations[index] = samplenote.NewOperation(newSnapshot(), 0)
	}
	return operations
}

// setSnapshotBytes overrides the recorded size of every note, which is much faster than pushing large notes.
func setSnapshotBytes(t *testing.T, server *testserver.Server, byteCount int) {
	t.Helper()
	require.NoError(t, server.DB.Exec("UPDATE notes SET snapshot_bytes = ?", byteCount).Error)
}

func assertSnapshot(t *testing.T, expected samplenote.Object, note api.StoredNote) {
	t.Helper()
	assert.JSONEq(t, string(testserver.EncodeJSON(t, expected)), string(note.Snapshot))
}

func TestPushNumbersAcceptedWritesWithoutGaps(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	operations := newOperations(5)
	client.PushOperations(operations[1], operations[2])
	operations[2]["operationId"] = uuid.NewString()
	operations[3]["version"] = "invalid"

	results := client.PushOperations(operations...)

	assert.Equal(t, int64(3), results[0].SequenceNumber)
	assert.Equal(t, int64(1), results[1].SequenceNumber)
	assert.Equal(t, "stale", results[2].Status)
	assert.Equal(t, "rejected", results[3].Status)
	assert.Equal(t, int64(4), results[4].SequenceNumber)
	assert.Equal(t, operations[4]["noteId"], client.PullPage(3).Notes[0].NoteID)
}

func TestPushRecordsTheSnapshotSizeInBytes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	snapshot := samplenote.NewSnapshot("你好", "café")

	server.RegisterUser().PushSnapshot(snapshot, 0)

	var byteCount int
	require.NoError(t, server.DB.Table("notes").Pluck("snapshot_bytes", &byteCount).Error)
	assert.Len(t, testserver.EncodeJSON(t, snapshot), byteCount)
}

func TestPushRejectsASecondOperationOnOneNote(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	snapshot := newSnapshot()

	results := client.PushOperations(samplenote.NewOperation(snapshot, 0), samplenote.NewOperation(snapshot.With("title", "Edited"), 1))

	assert.Equal(t, new("noteId"), results[1].Error.Field)
	assertSnapshot(t, snapshot, client.PullAllNotes()[0])
}

func TestPushWritesNothingIfItsStaleNotesExceedEightMebibytes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	operations := newOperations(4)
	for _, operation := range operations[1:] {
		client.PushOperations(operation.With("deviceId", "other-device"))
	}
	setSnapshotBytes(t, server, 3<<20)

	client.SendPush(operations...).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)

	assert.Empty(t, client.PullPage(3).Notes)
	results := client.PushOperations(operations[:2]...)
	assert.Equal(t, "accepted", results[0].Status)
	assert.Equal(t, "stale", results[1].Status)
}

func TestPushReturnsStoredNoteWhenStale(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	snapshot := newSnapshot()
	client.PushSnapshot(snapshot, 0)
	client.PushSnapshot(snapshot.With("title", "First edit"), 1)

	result := client.PushOperations(samplenote.NewOperation(snapshot.With("title", "Second edit"), 1).With("version", 99))[0]

	assert.Equal(t, "stale", result.Status)
	assertSnapshot(t, snapshot.With("title", "First edit"), result.Note)
	assert.Equal(t, []api.StoredNote{result.Note}, client.PullAllNotes())
}

func TestPushAnswersARetryWithTheFirstResultAfterAnotherDeviceWrote(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.RegisterUser()
	snapshot := newSnapshotWithMedia(uuid.NewString())
	operation := samplenote.NewOperation(snapshot, 0)
	firstResults := phone.PushOperations(operation)
	server.AddDevice(phone).PushSnapshot(snapshot.With("title", "From the tablet"), 1)

	assert.Equal(t, firstResults, phone.PushOperations(operation))

	assertSnapshot(t, snapshot.With("title", "From the tablet"), phone.PullAllNotes()[0])
}

func TestPushAcceptsAnUnknownNoteWithAnyBase(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()

	assert.Equal(t, int64(1), client.PushSnapshot(newSnapshot(), 41).SequenceNumber)
}

func TestPushAcceptsAnEmptyList(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()

	assert.Empty(t, client.PushOperations(newOperations(0)...))
}

func TestTombstoneMakesAnOlderEditStaleUntilItIsRebased(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	snapshot := newSnapshot()
	client.PushSnapshot(snapshot, 0)
	client.PushOperations(samplenote.NewOperation(snapshot, 1).With("snapshot", nil))

	result := client.PushOperations(samplenote.NewOperation(snapshot, 1))[0]

	assert.Equal(t, "stale", result.Status)
	assertSnapshot(t, nil, result.Note)
	client.PushSnapshot(snapshot, result.Note.SequenceNumber)
	assertSnapshot(t, snapshot, client.PullAllNotes()[0])
}

func TestPushListsTheMediaFilesThatTheServerLacks(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	uploadedID, missingID, strokesID := client.UploadMedia([]byte("png")), uuid.NewString(), uuid.NewString()

	result := client.PushSnapshot(newSnapshot().With("attachments", []samplenote.Object{
		samplenote.NewAttachment(uploadedID).With("strokesMediaId", strokesID),
		samplenote.NewAttachment(missingID),
	}), 0)

	assert.Equal(t, []string{strokesID, missingID}, result.MissingMediaIDs)
}

func TestEditsOfOneBaseThatWaitForTheUserLockHaveOneWinner(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.StartReplica().RegisterUser()
	snapshot := newSnapshot()
	client.PushSnapshot(snapshot, 0)
	lockHolder := server.DB.Begin()
	defer lockHolder.Rollback()
	require.NoError(t, lockHolder.Exec("SELECT FROM users FOR UPDATE").Error)

	statuses := make([]string, 3)
	var pushes sync.WaitGroup
	for index := range statuses {
		pushes.Go(func() { statuses[index] = client.PushOperations(samplenote.NewOperation(snapshot, 1))[0].Status })
	}
	testserver.WaitUntil(t, "every push waits for the lock", func() bool {
		waiting := server.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
		return waiting.RowsAffected == int64(len(statuses))
	})
	require.NoError(t, lockHolder.Commit().Error)
	pushes.Wait()

	assert.ElementsMatch(t, []string{"accepted", "stale", "stale"}, statuses)
}

func TestPushTreatsAMalformedGenerationAsAMismatch(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	client.DatabaseGeneration = "a\x00"

	client.SendPush(newOperations(1)...).RequireError(http.StatusConflict, api.ErrorCodeDatabaseGenerationMismatch)
}

func TestSyncRefusesAnotherSchemaVersion(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	request := samplenote.NewPushRequest(client.DatabaseGeneration, newOperations(1)...)

	client.Send(http.MethodPost, "/sync/push", request.With("schemaVersion", 0)).RequireError(http.StatusConflict, api.ErrorCodeClientOutdated)
	client.Send(http.MethodPost, "/sync/push", request.With("schemaVersion", 2)).RequireError(http.StatusConflict, api.ErrorCodeServerOutdated)
	client.Send(http.MethodGet, "/sync/pull?since=0&schemaVersion=0&databaseGeneration="+client.DatabaseGeneration, nil).
		RequireError(http.StatusConflict, api.ErrorCodeClientOutdated)
	assert.Empty(t, client.PullAllNotes())
}

func TestSyncReportsTheNewGenerationAfterARestore(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()

	require.NoError(t, server.DB.Exec("UPDATE server_state SET database_generation = gen_random_uuid()").Error)

	client.Send(http.MethodGet, client.GetPullPath(7), nil).RequireError(http.StatusConflict, api.ErrorCodeDatabaseGenerationMismatch)
	mismatch := client.SendPush(newOperations(1)...).RequireError(http.StatusConflict, api.ErrorCodeDatabaseGenerationMismatch)
	client.DatabaseGeneration = *mismatch.DatabaseGeneration
	assert.Empty(t, client.PullAllNotes())
}
