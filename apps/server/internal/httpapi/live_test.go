package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/internal/testserver"
)

const (
	closeMalformedAuthentication = 4400
	closeUnauthorized            = 4401
)

func TestLiveStartsWithTheCurrentSequenceNumber(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	client.PushOperations(newOperations(3)...)

	event := client.DialLive(nil).SendToken(client.AccessToken).ReadEvent()

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeReady, SequenceNumber: 3}, event)
}

func TestLiveAnnouncesAPushToAnotherReplica(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.RegisterUser()
	tablet := server.StartReplica().AddDevice(phone)
	connection := tablet.ConnectLive()
	snapshot := newSnapshot()

	phone.PushSnapshot(snapshot, 0)

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeChanged, SequenceNumber: 1}, connection.ReadEvent())
	assertSnapshot(t, snapshot, tablet.PullAllNotes()[0])
}

func TestLiveSendsHeartbeats(t *testing.T) {
	t.Parallel()
	connection := testserver.Start(t, testserver.Settings{"LIVE_HEARTBEAT_INTERVAL": "1s"}).RegisterUser().ConnectLive()

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeHeartbeat}, connection.ReadEvent())
}

func TestLiveClosesAConnectionThatAnswersNoPing(t *testing.T) {
	t.Parallel()
	connection := testserver.Start(t, testserver.Settings{"LIVE_HEARTBEAT_INTERVAL": "1s"}).RegisterUser().ConnectLive()

	connection.SetPingHandler(func(string) error { return nil })

	err := connection.SetReadDeadline(time.Now().Add(testserver.WaitTimeout))
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
	assert.True(t, websocket.IsCloseError(err, websocket.CloseNormalClosure), "read error: %v", err)
}

func TestLiveRefusesAnInvalidFirstMessage(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	connection := client.DialLive(nil)

	require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte("hello")))

	assert.Equal(t, closeMalformedAuthentication, connection.ReadCloseCode())
	assert.Equal(t, closeUnauthorized, client.DialLive(nil).SendToken(client.RefreshToken).ReadCloseCode())
}

func TestLiveRefusesAPlainRequest(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	client.Send(http.MethodGet, "/sync/live", nil).RequireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
}

func TestLiveAcceptsOnlyItsOwnAndTheConfiguredOrigins(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Settings{"CORS_ORIGINS": "http://preview.test"})
	client := server.RegisterUser()

	// React Native sends the server's own address as the origin.
	for _, origin := range []string{"http://preview.test", server.URL} {
		connection := client.DialLive(http.Header{"Origin": {origin}}).SendToken(client.AccessToken)
		assert.Equal(t, api.LiveEventTypeReady, connection.ReadEvent().Type)
	}
	request := client.NewRequest(http.MethodGet, "/sync/live", nil)
	request.Header.Set("Origin", "http://other.test")
	client.SendRequest(request).RequireStatus(http.StatusForbidden)
}
