package app_test

import (
	"bytes"
	"io"
	"net"
	"net/http"
	"net/http/httptrace"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"inkfold/server/api"
	"inkfold/server/dev/samplenote"
	"inkfold/server/internal/testserver"
)

func startBehindRedisProxy(t *testing.T, state testserver.ProxyState) (*testserver.Server, *testserver.Proxy) {
	t.Helper()
	deployment := testserver.NewDeployment(t)
	proxy := testserver.StartRedisProxy(t, deployment.Settings["REDIS_URL"])
	proxy.SetState(state)
	server := deployment.StartReplica(testserver.Settings{"REDIS_URL": proxy.URL})
	t.Cleanup(func() { proxy.SetState(testserver.Forwarding) })
	return server, proxy
}

func TestSyncAndMediaWorkWithoutRedis(t *testing.T) {
	t.Parallel()
	for name, state := range map[string]testserver.ProxyState{"stopped": testserver.Disconnecting, "hung": testserver.Unresponsive} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, proxy := startBehindRedisProxy(t, testserver.Forwarding)
			client := server.RegisterUser()
			load := server.RegisterUser().StartPushLoad()
			load.WaitForSuccess()

			proxy.SetState(state)

			connection := client.ConnectLive()
			client.RefreshAccessToken().RequireStatus(http.StatusOK)
			client.PushSnapshot(samplenote.NewSnapshot("Title", "text"), 0)
			assert.Equal(t, api.LiveEventTypeChanged, connection.ReadEvent().Type)
			client.DownloadMedia(client.UploadMedia([]byte("photo"))).RequireStatus(http.StatusOK)
			load.StopAndVerify()
		})
	}
}

func TestReplicaStartsWithoutRedisAndRefusesSignInUntilItReturns(t *testing.T) {
	t.Parallel()
	server, proxy := startBehindRedisProxy(t, testserver.Disconnecting)
	client := server.NewClient()
	assert.JSONEq(t, `{"isRedisReachable":false}`, string(client.Send(http.MethodGet, "/health/ready", nil).Body))
	client.Login("ada@inkfold.test", "guess").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

	proxy.SetState(testserver.Forwarding)

	email := server.RegisterUser().Email
	client.Send(http.MethodPost, "/auth/password-reset/request", api.PasswordResetRequest{Email: email}).RequireStatus(http.StatusAccepted)
	assert.Equal(t, email, server.Inbox.ReceiveMail().Recipient)
}

func TestLiveConnectionsFollowAnotherReplicaWithoutRedis(t *testing.T) {
	t.Parallel()
	isolatedReplica, _ := startBehindRedisProxy(t, testserver.Disconnecting)
	otherReplica := isolatedReplica.StartReplica()
	phone := otherReplica.RegisterUser()
	tablet, lostPhone := otherReplica.AddDevice(phone), otherReplica.AddDevice(phone)
	tablet.BaseURL, lostPhone.BaseURL = isolatedReplica.URL, isolatedReplica.URL
	tabletConnection, lostConnection := tablet.ConnectLive(), lostPhone.ConnectLive()

	phone.Send(http.MethodDelete, "/account/sessions/"+lostPhone.SessionID, nil).RequireStatus(http.StatusNoContent)
	phone.PushSnapshot(samplenote.NewSnapshot("Title", "text"), 0)

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeChanged, SequenceNumber: 1}, tabletConnection.ReadEvent())
	assert.Equal(t, 4401, lostConnection.ReadCloseCode())
}

func startBehindPostgresProxy(t *testing.T) (*testserver.Server, *testserver.Proxy) {
	t.Helper()
	deployment := testserver.NewDeployment(t)
	proxy := testserver.StartPostgresProxy(t, deployment.Settings["DATABASE_URL"])
	return deployment.StartReplica(testserver.Settings{"DATABASE_URL": proxy.URL}), proxy
}

func TestPostgresOutagesUnderLoadLoseNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	server, proxy := startBehindPostgresProxy(t)
	load := server.RegisterUser().StartPushLoad()

	for range 5 {
		load.WaitForSuccess()
		proxy.SetState(testserver.Disconnecting)
		load.WaitForFailure()
		proxy.SetState(testserver.Forwarding)
	}

	load.StopAndVerify()
}

func TestPostgresOutageFailsReadinessAndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	server, proxy := startBehindPostgresProxy(t)
	client := server.RegisterUser()

	proxy.SetState(testserver.Disconnecting)

	client.Send(http.MethodGet, "/health/live", nil).RequireStatus(http.StatusNoContent)
	for _, path := range []string{"/health/ready", client.GetPullPath(0)} {
		client.Send(http.MethodGet, path, nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
	client.RefreshAccessToken().RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	assert.Equal(t, websocket.CloseTryAgainLater, client.DialLive(nil).SendToken(client.AccessToken).ReadCloseCode())
}

func TestShutdownTellsLiveConnectionsToReconnect(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	connection := server.RegisterUser().ConnectLive()

	server.Stop()

	assert.Equal(t, websocket.CloseGoingAway, connection.ReadCloseCode())
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	operation := samplenote.NewOperation(samplenote.NewSnapshot("Title", "text"), 0)
	body := testserver.EncodeJSON(t, samplenote.NewPushRequest(client.DatabaseGeneration, operation))
	blockingReader, blockingWriter := io.Pipe()
	request := client.NewRequest(http.MethodPost, "/sync/push", io.MultiReader(blockingReader, bytes.NewReader(body)))
	request.Header.Set("Expect", "100-continue")
	// The server sends 100 Continue when the handler starts to read the body.
	trace := &httptrace.ClientTrace{Got100Continue: func() {
		defer blockingWriter.Close()
		go server.Stop()
		testserver.WaitUntil(t, "the port is closed", func() bool {
			connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", server.Addr().String())
			return err != nil || connection.Close() != nil
		})
	}}

	client.SendRequest(request.WithContext(httptrace.WithClientTrace(t.Context(), trace))).RequireStatus(http.StatusOK)
}
