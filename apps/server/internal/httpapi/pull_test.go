package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/dev/samplenote"
	"inkfold/server/internal/testserver"
)

func TestPullReturnsTheLatestStateOfEachChangedNote(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	edited, deleted := newSnapshot(), newSnapshot()
	client.PushSnapshot(edited, 0)
	client.PushSnapshot(deleted, 0)
	cursor := client.PushSnapshot(newSnapshot(), 0).SequenceNumber
	client.PushSnapshot(edited.With("title", "Draft"), 1)
	client.PushOperations(samplenote.NewOperation(deleted, 2).With("snapshot", nil).With("updatedAt", 42))
	client.PushSnapshot(edited.With("title", "Final"), 4)

	page := client.PullPage(cursor)

	require.Len(t, page.Notes, 2)
	assertSnapshot(t, nil, page.Notes[0])
	assert.Equal(t, int64(42), page.Notes[0].UpdatedAt)
	assertSnapshot(t, edited.With("title", "Final"), page.Notes[1])
	assert.Equal(t, api.PullResponse{Notes: []api.StoredNote{}, Cursor: 6}, client.PullPage(page.Cursor))
}

func TestPullPageEndsAtTheRequestedCount(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	client.PushOperations(newOperations(200)...)

	var firstPage api.PullResponse
	client.Send(http.MethodGet, client.GetPullPath(0)+"&limit=150", nil).DecodeJSON(&firstPage)
	lastPage := client.PullPage(firstPage.Cursor)

	assert.Len(t, firstPage.Notes, 150)
	assert.True(t, firstPage.HasMore)
	assert.Len(t, lastPage.Notes, 50)
	assert.False(t, lastPage.HasMore)
}

func TestPullPageEndsAfterFourMebibytes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	client.PushOperations(newOperations(3)...)
	setSnapshotBytes(t, server, 2<<20)

	page := client.PullPage(0)

	assert.Equal(t, int64(2), page.Cursor)
	assert.True(t, page.HasMore)
	assert.Len(t, client.PullPage(page.Cursor).Notes, 1)
}

func TestPullSkipsNoWriteOfConcurrentPushes(t *testing.T) {
	t.Parallel()
	const writerCount, pushCount = 4, 15
	server := testserver.Start(t)
	reader := server.RegisterUser()
	writer := server.StartReplica().AddDevice(reader)
	var writers sync.WaitGroup
	defer writers.Wait()
	for range writerCount {
		writers.Go(func() {
			for range pushCount {
				writer.PushSnapshot(newSnapshot(), 0)
			}
		})
	}

	var cursor int64
	testserver.WaitUntil(t, "every write is pulled", func() bool {
		for _, note := range reader.PullPage(cursor).Notes {
			cursor++
			require.Equal(t, cursor, note.SequenceNumber)
		}
		return cursor == writerCount*pushCount
	})
}

func TestPullNamesTheInvalidParameter(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()

	for path, expectedField := range map[string]string{
		"/sync/pull":                          "since",
		"/sync/pull?since=2027-01-01":         "since",
		"/sync/pull?since=0":                  "schemaVersion",
		"/sync/pull?since=0&schemaVersion=1":  "databaseGeneration",
		client.GetPullPath(-1):                "since",
		client.GetPullPath(1):                 "since",
		client.GetPullPath(0) + "&limit=0":    "limit",
		client.GetPullPath(0) + "&limit=1001": "limit",
	} {
		client.Send(http.MethodGet, path, nil).RequireInvalidField(expectedField)
	}
}

func TestPullIsCompressedOnlyOnRequest(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()

	for acceptedEncoding, expectedEncoding := range map[string]string{"gzip, deflate": "gzip", "identity": ""} {
		request := client.NewRequest(http.MethodGet, client.GetPullPath(0), nil)
		request.Header.Set("Accept-Encoding", acceptedEncoding)
		response, err := http.DefaultClient.Do(request)
		require.NoError(t, err)
		assert.Equal(t, expectedEncoding, response.Header.Get("Content-Encoding"))
		require.NoError(t, response.Body.Close())
	}
}
