package testserver

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
)

// LiveConnection is a client's WebSocket to /sync/live.
type LiveConnection struct {
	*websocket.Conn

	t *testing.T
}

// DialLive completes the handshake with header and sends nothing.
func (c *Client) DialLive(header http.Header) *LiveConnection {
	c.t.Helper()
	liveURL := strings.Replace(c.BaseURL, "http", "ws", 1) + "/sync/live"
	connection, response, err := new(websocket.Dialer).DialContext(c.t.Context(), liveURL, header)
	require.NoError(c.t, err)
	defer response.Body.Close()
	c.t.Cleanup(func() { connection.Close() })
	return &LiveConnection{Conn: connection, t: c.t}
}

// ConnectLive returns an authenticated connection whose ready event has been read.
func (c *Client) ConnectLive() *LiveConnection {
	c.t.Helper()
	connection := c.DialLive(nil).SendToken(c.AccessToken)
	require.Equal(c.t, api.LiveEventTypeReady, connection.ReadEvent().Type)
	return connection
}

// SendToken sends the authentication message.
func (l *LiveConnection) SendToken(accessToken string) *LiveConnection {
	l.t.Helper()
	require.NoError(l.t, l.WriteJSON(api.LiveAuthentication{AccessToken: accessToken}))
	return l
}

// ReadEvent waits for the next message.
func (l *LiveConnection) ReadEvent() api.LiveEvent {
	l.t.Helper()
	var event api.LiveEvent
	require.NoError(l.t, l.SetReadDeadline(time.Now().Add(WaitTimeout)))
	require.NoError(l.t, l.ReadJSON(&event))
	return event
}

// ReadCloseCode fails the test unless the next message closes the connection.
func (l *LiveConnection) ReadCloseCode() int {
	l.t.Helper()
	require.NoError(l.t, l.SetReadDeadline(time.Now().Add(WaitTimeout)))
	_, _, err := l.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(l.t, err, &closeError)
	return closeError.Code
}
