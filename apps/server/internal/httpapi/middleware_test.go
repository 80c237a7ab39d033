package httpapi_test

import (
	"bufio"
	"io"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/dev/samplenote"
	"inkfold/server/internal/testserver"
)

func TestPreflightAllowsOnlyAConfiguredOrigin(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, testserver.Settings{"CORS_ORIGINS": "http://preview.test"}).NewClient()

	for origin, expectedOrigin := range map[string]string{"http://preview.test": "http://preview.test", "http://other.test": ""} {
		request := client.NewRequest(http.MethodOptions, "/sync/push", nil)
		request.Header.Set("Origin", origin)
		request.Header.Set("Access-Control-Request-Method", http.MethodPost)

		assert.Equal(t, expectedOrigin, client.SendRequest(request).Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestExpiredTokenIsReportedToAClientThatSendsALargeBodyBeforeReading(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	request := server.RegisterUser().NewRequest(http.MethodPost, "/sync/push", io.LimitReader(zeroReader{}, 8<<20))
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", server.Addr().String())
	require.NoError(t, err)
	defer connection.Close()
	server.AdvanceClock(time.Hour)

	require.NoError(t, request.Write(connection))

	response, err := http.ReadResponse(bufio.NewReader(connection), request)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusUnauthorized, response.StatusCode)
}

func TestLogHoldsNoNoteTextOrCredentialEvenWhenAQueryFails(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	snapshot := samplenote.NewSnapshot("confidential title", "confidential text")
	client.ConnectLive()
	client.PushSnapshot(snapshot, 0)
	client.PushOperations(samplenote.NewOperation(snapshot.With("colour", "confidential colour"), 1))
	client.Send(http.MethodGet, "/sync/live?token="+client.AccessToken, nil)
	require.NoError(t, server.DB.Exec("ALTER TABLE notes ADD CONSTRAINT always_fails CHECK (false) NOT VALID").Error)

	client.SendPush(samplenote.NewOperation(snapshot, 1)).RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	server.Stop()
	assert.Contains(t, server.ReadLog(), "always_fails")
	for _, secret := range []string{"confidential", testserver.Password, client.Email, client.AccessToken, client.RefreshToken} {
		assert.NotContains(t, server.ReadLog(), secret)
	}
}
