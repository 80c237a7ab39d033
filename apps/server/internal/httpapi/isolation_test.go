package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/dev/samplenote"
	"inkfold/server/internal/testserver"
)

func startWithTwoUsers(t *testing.T) (server *testserver.Server, owner, other *testserver.Client) {
	t.Helper()
	server = testserver.Start(t)
	return server, server.RegisterUser(), server.RegisterUser()
}

func TestPullOmitsAnotherUsersNotes(t *testing.T) {
	t.Parallel()
	_, owner, other := startWithTwoUsers(t)
	owner.PushOperations(newOperations(2)...)
	snapshot := newSnapshot()
	other.PushSnapshot(snapshot, 0)

	notes := other.PullAllNotes()

	require.Len(t, notes, 1)
	assertSnapshot(t, snapshot, notes[0])
}

func TestPushNeitherReadsNorReplacesAnotherUsersNote(t *testing.T) {
	t.Parallel()
	_, owner, other := startWithTwoUsers(t)
	snapshot := newSnapshot()
	other.PushSnapshot(snapshot.With("title", "Other"), 0)
	owner.PushSnapshot(snapshot, 0)

	staleResult := other.PushOperations(samplenote.NewOperation(snapshot, 0))[0]
	other.PushOperations(samplenote.NewOperation(snapshot, 1).With("snapshot", nil))

	assertSnapshot(t, snapshot.With("title", "Other"), staleResult.Note)
	assertSnapshot(t, snapshot, owner.PullAllNotes()[0])
}

func TestLiveOmitsAnotherUsersWrites(t *testing.T) {
	t.Parallel()
	_, owner, other := startWithTwoUsers(t)
	connection := other.ConnectLive()

	owner.PushOperations(newOperations(5)...)
	other.PushSnapshot(newSnapshot(), 0)

	assert.Equal(t, int64(1), connection.ReadEvent().SequenceNumber)
}

func TestReferringToAnotherUsersMediaGivesNoAccess(t *testing.T) {
	t.Parallel()
	_, owner, other := startWithTwoUsers(t)
	mediaID := owner.UploadMedia([]byte("private"))

	result := other.PushSnapshot(newSnapshotWithMedia(mediaID), 0)

	assert.Equal(t, []string{mediaID}, result.MissingMediaIDs)
	other.DownloadMedia(mediaID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	other.DownloadMedia("..%2F"+owner.UserID+"%2F"+mediaID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUploadDoesNotReplaceAnotherUsersMedia(t *testing.T) {
	t.Parallel()
	_, owner, other := startWithTwoUsers(t)
	mediaID := owner.UploadMedia([]byte("owner"))

	uploadText(other, mediaID, "other").RequireStatus(http.StatusNoContent)

	assert.Equal(t, "owner", string(owner.DownloadMedia(mediaID).Body))
	assert.Equal(t, "other", string(other.DownloadMedia(mediaID).Body))
}

func TestAnotherUsersSessionIsNeitherListedNorRevocable(t *testing.T) {
	t.Parallel()
	_, owner, other := startWithTwoUsers(t)

	deleteSession(other, owner.SessionID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.NotContains(t, string(listSessions(other).RequireStatus(http.StatusOK).Body), owner.SessionID)
	listSessions(owner).RequireStatus(http.StatusOK)
}

func TestResetCodeDoesNotWorkForAnotherUser(t *testing.T) {
	t.Parallel()
	server, owner, other := startWithTwoUsers(t)
	code := obtainResetCode(t, server, other.Email)

	confirmReset(other, owner.Email, code, newPassword).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
}

func TestAccountRoutesLeaveAnotherUserUnchanged(t *testing.T) {
	t.Parallel()
	server, owner, other := startWithTwoUsers(t)
	mediaID := owner.UploadMedia([]byte("photo"))
	owner.PushSnapshot(newSnapshot(), 0)
	other.Device = owner.Device

	confirmReset(other, other.Email, obtainResetCode(t, server, other.Email), newPassword).RequireStatus(http.StatusNoContent)
	other.Login(owner.Email, newPassword).RequireStatus(http.StatusUnauthorized)
	other.Login(other.Email, newPassword).RequireStatus(http.StatusOK)
	other.RefreshAccessToken().RequireStatus(http.StatusOK)
	changePassword(other, newPassword, newPassword).RequireStatus(http.StatusNoContent)
	deleteAccount(other, newPassword).RequireStatus(http.StatusNoContent)
	other.Send(http.MethodPost, "/auth/logout", api.RefreshTokenRequest{RefreshToken: other.RefreshToken}).RequireStatus(http.StatusNoContent)

	assert.Len(t, owner.PullAllNotes(), 1)
	owner.DownloadMedia(mediaID).RequireStatus(http.StatusOK)
	owner.Login(owner.Email, testserver.Password).RequireStatus(http.StatusOK)
}
