package httpapi_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/internal/testserver"
)

func changePassword(client *testserver.Client, currentPassword, password string) testserver.Response {
	return client.Send(http.MethodPut, "/account/password", api.PasswordChange{CurrentPassword: currentPassword, NewPassword: password})
}

func deleteAccount(client *testserver.Client, password string) testserver.Response {
	return client.Send(http.MethodPost, "/account/delete", api.AccountDeletion{Password: password})
}

func deleteSession(client *testserver.Client, sessionID string) testserver.Response {
	return client.Send(http.MethodDelete, "/account/sessions/"+sessionID, nil)
}

func TestSessionListDescribesEachDeviceAndMarksTheCurrentOne(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone, tablet := server.RegisterUser(), server.NewClient()
	tablet.Device = api.Device{ID: "tablet-1", Name: "Zoë’s iPad", Platform: api.PlatformIos}
	tablet.Login(phone.Email, testserver.Password).RequireStatus(http.StatusOK)

	var list api.SessionList
	listSessions(phone).RequireStatus(http.StatusOK).DecodeJSON(&list)

	require.Len(t, list.Sessions, 2)
	assert.Equal(t, tablet.Device, list.Sessions[0].Device)
	assert.False(t, list.Sessions[0].IsCurrent)
	assert.Equal(t, phone.SessionID, list.Sessions[1].ID)
	assert.True(t, list.Sessions[1].IsCurrent)
}

func TestRevokedSessionLosesAPIAndWebSocketAccessOnEveryReplica(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.RegisterUser()
	tablet := server.StartReplica().AddDevice(phone)
	connection := tablet.ConnectLive()

	deleteSession(phone, tablet.SessionID).RequireStatus(http.StatusNoContent)

	requireSignedOut(tablet)
	assert.Equal(t, closeUnauthorized, connection.ReadCloseCode())
	assert.Equal(t, closeUnauthorized, tablet.DialLive(nil).SendToken(tablet.AccessToken).ReadCloseCode())
}

func TestPasswordChangeRevokesOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.RegisterUser()
	tablet := server.AddDevice(phone)

	changePassword(phone, testserver.Password, newPassword).RequireStatus(http.StatusNoContent)

	listSessions(phone).RequireStatus(http.StatusOK)
	requireSignedOut(tablet)
	tablet.Login(phone.Email, testserver.Password).RequireStatus(http.StatusUnauthorized)
	tablet.Login(phone.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestAccountChangesRefuseAndLimitWrongPasswords(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, testserver.Settings{"PASSWORD_ATTEMPTS_PER_HOUR": "2"}).RegisterUser()

	changePassword(client, "guess 1", newPassword).RequireError(http.StatusForbidden, api.ErrorCodeInvalidCredentials)
	deleteAccount(client, "guess 2").RequireError(http.StatusForbidden, api.ErrorCodeInvalidCredentials)
	deleteAccount(client, "guess 3").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	client.Login(client.Email, testserver.Password).RequireStatus(http.StatusOK)
}

func TestAccountDeletionRemovesAllItsData(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	client.PushSnapshot(newSnapshotWithMedia(client.UploadMedia([]byte("photo"))), 0)
	obtainResetCode(t, server, client.Email)
	connection := client.ConnectLive()

	deleteAccount(client, testserver.Password).RequireStatus(http.StatusNoContent)

	requireSignedOut(client)
	assert.Equal(t, closeUnauthorized, connection.ReadCloseCode())
	assert.NoDirExists(t, filepath.Join(server.Config.MediaDirectory, client.UserID))
	for _, table := range []string{"users", "sessions", "password_resets", "notes", "media_files"} {
		assert.Zero(t, countRows(t, server, table), table)
	}
}

func countRows(t *testing.T, server *testserver.Server, table string) int64 {
	t.Helper()
	var rowCount int64
	require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}
