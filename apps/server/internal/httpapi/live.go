package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"inkfold/server/api"
	"inkfold/server/internal/account"
	"inkfold/server/internal/syncevents"
)

const (
	liveAuthenticationTimeout = 10 * time.Second
	liveWriteTimeout          = 10 * time.Second
	// liveMaxSilentIntervals is how many heartbeat intervals may pass without a pong.
	liveMaxSilentIntervals = 3
	liveMaxMessageBytes    = 4 << 10
	liveBufferBytes        = 256

	closeMalformedAuthentication = 4400
	closeUnauthorized            = 4401
)

var (
	errMalformedAuthentication = errors.New("the first message is missing or is not a LiveAuthentication")
	errClientDisconnected      = errors.New("the client disconnected")
)

func (h *handlers) ConnectLive(c *gin.Context) {
	upgrader := websocket.Upgrader{
		HandshakeTimeout: liveWriteTimeout,
		ReadBufferSize:   liveBufferBytes,
		WriteBufferSize:  liveBufferBytes,
		// The CORS middleware refuses origins outside CORS_ORIGINS. No cookie authenticates the
		// connection, so a page of another origin gains nothing by opening it.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(http.ResponseWriter, *http.Request, int, error) { respondError(c, errNotWebSocket) },
	}
	c.Status(http.StatusSwitchingProtocols)
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	subscription, err := h.subscribeConnection(c.Request.Context(), connection)
	if err != nil {
		if getCloseCode(err) == websocket.CloseTryAgainLater {
			_ = c.Error(err)
		}
		closeConnection(connection, err)
		return
	}
	// Returning frees the request's buffers and its large stack, which the connection does not need.
	go func() {
		defer h.Hub.Unsubscribe(subscription)
		closeConnection(connection, h.sendLiveEvents(connection, subscription))
	}()
}

// subscribeConnection authenticates the first message of connection.
func (h *handlers) subscribeConnection(ctx context.Context, connection *websocket.Conn) (*syncevents.Subscription, error) {
	connection.SetReadLimit(liveMaxMessageBytes)
	var authentication api.LiveAuthentication
	if connection.SetReadDeadline(time.Now().Add(liveAuthenticationTimeout)) != nil || connection.ReadJSON(&authentication) != nil {
		return nil, errMalformedAuthentication
	}
	ctx, cancel := context.WithTimeout(ctx, liveAuthenticationTimeout)
	defer cancel()
	principal, err := h.Accounts.Authenticate(ctx, authentication.AccessToken)
	if err != nil {
		return nil, err
	}
	return h.Hub.Subscribe(ctx, principal.UserID, principal.SessionID)
}

// sendLiveEvents returns the reason why the connection must close.
func (h *handlers) sendLiveEvents(connection *websocket.Conn, subscription *syncevents.Subscription) error {
	disconnected := watchDisconnect(connection, liveMaxSilentIntervals*h.Config.LiveHeartbeatInterval)
	heartbeats := time.Tick(h.Config.LiveHeartbeatInterval)
	var sentSequenceNumber int64
	sendEvent := func(eventType api.LiveEventType) error {
		sentSequenceNumber = subscription.SequenceNumber()
		return errors.Join(
			connection.SetWriteDeadline(time.Now().Add(liveWriteTimeout)),
			connection.WriteJSON(api.LiveEvent{Type: eventType, SequenceNumber: sentSequenceNumber}),
		)
	}
	err := sendEvent(api.LiveEventTypeReady)
	for err == nil {
		select {
		case reason := <-subscription.Ended():
			return reason
		case err = <-disconnected:
		case <-subscription.Changed():
			if subscription.SequenceNumber() > sentSequenceNumber {
				err = sendEvent(api.LiveEventTypeChanged)
			}
		case <-heartbeats:
			// JavaScript cannot observe a ping, so the client gets a message as well.
			err = errors.Join(sendEvent(api.LiveEventTypeHeartbeat), connection.WriteMessage(websocket.PingMessage, nil))
		}
	}
	return errClientDisconnected
}

// watchDisconnect discards the client's messages. The returned channel receives an error when the
// connection closes or stops answering pings.
func watchDisconnect(connection *websocket.Conn, pongTimeout time.Duration) <-chan error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	disconnected := make(chan error, 1)
	go func() {
		err := extendDeadline("")
		for err == nil {
			_, _, err = connection.NextReader()
		}
		disconnected <- err
	}()
	return disconnected
}

func closeConnection(connection *websocket.Conn, reason error) {
	defer connection.Close()
	message := websocket.FormatCloseMessage(getCloseCode(reason), "")
	// The write fails if the client is already gone.
	_ = connection.WriteControl(websocket.CloseMessage, message, time.Now().Add(liveWriteTimeout))
}

func getCloseCode(err error) int {
	switch {
	case errors.Is(err, errClientDisconnected), errors.Is(err, context.Canceled):
		return websocket.CloseNormalClosure
	case errors.Is(err, errMalformedAuthentication):
		return closeMalformedAuthentication
	case errors.Is(err, account.ErrInvalidToken), errors.Is(err, syncevents.ErrSessionRevoked):
		return closeUnauthorized
	case errors.Is(err, syncevents.ErrHubClosed):
		return websocket.CloseGoingAway
	default:
		return websocket.CloseTryAgainLater
	}
}
