package httpapi_test

import (
	"bytes"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/internal/media"
	"inkfold/server/internal/testserver"
)

type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}

func uploadText(client *testserver.Client, mediaID, text string) testserver.Response {
	return client.SendRequest(client.NewUploadRequest(mediaID, strings.NewReader(text)))
}

func downloadRange(client *testserver.Client, mediaID, byteRange string) testserver.Response {
	request := client.NewRequest(http.MethodGet, "/media/"+mediaID, nil)
	request.Header.Set("Range", "bytes="+byteRange)
	return client.SendRequest(request)
}

func TestMediaHasIdenticalBytesOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.RegisterUser()
	tablet := server.StartReplica().AddDevice(phone)

	for _, content := range [][]byte{{}, []byte("\r\n--\x00\xff"), bytes.Repeat([]byte("0123456789"), 150_000)} {
		response := tablet.DownloadMedia(phone.UploadMedia(content)).RequireStatus(http.StatusOK)

		assert.Equal(t, content, response.Body)
	}
}

func TestRepeatedUploadKeepsTheFirstContent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	mediaID := client.UploadMedia([]byte("first"))

	uploadText(client, mediaID, "second").RequireStatus(http.StatusNoContent)

	assert.Equal(t, "first", string(client.DownloadMedia(mediaID).Body))
	incompleteUploads, err := os.ReadDir(filepath.Join(server.Config.MediaDirectory, "uploads"))
	require.NoError(t, err)
	assert.Empty(t, incompleteUploads)
}

func TestMediaIsServedAsADownloadThatABrowserDoesNotExecute(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()

	header := client.DownloadMedia(client.UploadMedia([]byte("<html><script>alert(1)</script>"))).Header

	assert.Equal(t, "application/octet-stream", header.Get("Content-Type"))
	assert.Equal(t, "attachment", header.Get("Content-Disposition"))
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	assert.Contains(t, header.Get("Content-Security-Policy"), "sandbox")
}

func TestMediaSupportsRangeRequests(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	mediaID := client.UploadMedia([]byte("0123456789"))

	response := downloadRange(client, mediaID, "2-4").RequireStatus(http.StatusPartialContent)

	assert.Equal(t, "234", string(response.Body))
	assert.Equal(t, "bytes 2-4/10", response.Header.Get("Content-Range"))
	downloadRange(client, mediaID, "10-").RequireStatus(http.StatusRequestedRangeNotSatisfiable)
}

func TestUploadLimitIs100Mebibytes(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	mediaID := uuid.NewString()

	client.SendRequest(client.NewUploadRequest(mediaID, io.LimitReader(zeroReader{}, media.MaxFileBytes+1))).
		RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	client.SendRequest(client.NewUploadRequest(mediaID, io.LimitReader(zeroReader{}, media.MaxFileBytes))).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, "bytes 0-0/104857600", downloadRange(client, mediaID, "0-0").Header.Get("Content-Range"))
}

func TestMalformedUploadStoresNothing(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	mediaID := uuid.NewString()
	sendForm := func(fieldName, suffix string) testserver.Response {
		body := "--b\r\nContent-Disposition: form-data; name=" + fieldName + "; filename=a\r\n\r\ncontent" + suffix
		request := client.NewRequest(http.MethodPut, "/media/"+mediaID, body)
		request.Header.Set("Content-Type", "multipart/form-data; boundary=b")
		return client.SendRequest(request)
	}

	client.Send(http.MethodPut, "/media/"+mediaID, "not a form").RequireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
	sendForm("file", "").RequireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
	sendForm("photo", "\r\n--b--").RequireInvalidField("file")

	client.DownloadMedia(mediaID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUploadThatCannotBeWrittenIsNotAcknowledgedAndCanBeRetried(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	mediaID := uuid.NewString()
	// A regular file in the place of the user's directory fails the write, even for root.
	userDirectory := filepath.Join(server.Config.MediaDirectory, client.UserID)
	require.NoError(t, os.WriteFile(userDirectory, nil, 0o600))

	failure := uploadText(client, mediaID, "photo").RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	assert.Equal(t, "internal server error", failure.Message)
	assert.Equal(t, []string{mediaID}, client.PushSnapshot(newSnapshotWithMedia(mediaID), 0).MissingMediaIDs)
	require.NoError(t, os.Remove(userDirectory))
	uploadText(client, mediaID, "photo").RequireStatus(http.StatusNoContent)
}
