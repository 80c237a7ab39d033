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

func assertSnapshot(t *testing.T, expected samplenote.Object, note api.StoredNote) {
	t.Helper()
	assert.JSONEq(t, string(testserver.EncodeJSON(t, expected)), string(note.Snapshot))
}

func TestPushNumbersAcceptedWritesWithoutGaps(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	snapshot := newSnapshot()

	results := client.PushOperations(
		samplenote.NewOperation(snapshot, 0),
		samplenote.NewOperation(newSnapshot().With("colour", "mauve"), 0),
		samplenote.NewOperation(snapshot, 0),
		samplenote.NewOperation(snapshot.With("title", "Edited"), 1),
	)

	assert.Equal(t, int64(1), results[0].SequenceNumber)
	assert.Equal(t, "rejected", results[1].Status)
	assert.Equal(t, "stale", results[2].Status)
	assert.Equal(t, int64(2), results[3].SequenceNumber)
	assertSnapshot(t, snapshot.With("title", "Edited"), client.PullAllNotes()[0])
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

func TestConcurrentEditsOfOneBaseHaveOneWinner(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.RegisterUser()
	clients := []*testserver.Client{phone, server.StartReplica().AddDevice(phone)}
	snapshot := newSnapshot()
	phone.PushSnapshot(snapshot, 0)

	statuses := make([]string, 6)
	var pushes sync.WaitGroup
	for index := range statuses {
		pushes.Go(func() {
			statuses[index] = clients[index%2].PushOperations(samplenote.NewOperation(snapshot, 1))[0].Status
		})
	}
	pushes.Wait()

	assert.ElementsMatch(t, []string{"accepted", "stale", "stale", "stale", "stale", "stale"}, statuses)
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
