package httpapi_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/internal/testserver"
)

func requestReset(client *testserver.Client, email string) testserver.Response {
	return client.Send(http.MethodPost, "/auth/password-reset/request", api.PasswordResetRequest{Email: email})
}

func confirmReset(client *testserver.Client, email, code, password string) testserver.Response {
	return client.Send(http.MethodPost, "/auth/password-reset/confirm", api.PasswordResetConfirmation{Email: email, Code: code, NewPassword: password})
}

func obtainResetCode(t *testing.T, server *testserver.Server, email string) string {
	t.Helper()
	requestReset(server.NewClient(), email).RequireStatus(http.StatusAccepted)
	message := server.Inbox.ReceiveMail()
	require.Equal(t, email, message.Recipient)
	match := regexp.MustCompile(`code is (\d{6})`).FindStringSubmatch(message.Data)
	require.NotNil(t, match, message.Data)
	return match[1]
}

func TestEmailedCodeResetsThePasswordAndRevokesEverySession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	code := obtainResetCode(t, server, client.Email)

	confirmReset(server.NewClient(), client.Email, code, newPassword).RequireStatus(http.StatusNoContent)

	requireSignedOut(client)
	client.Login(client.Email, testserver.Password).RequireStatus(http.StatusUnauthorized)
	client.Login(client.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetLiftsTheSignInLimitThatWrongPasswordsExhausted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Settings{"PASSWORD_ATTEMPTS_PER_HOUR": "1"})
	client := server.RegisterUser()
	client.Login(client.Email, "forgotten").RequireStatus(http.StatusTooManyRequests)

	confirmReset(client, client.Email, obtainResetCode(t, server, client.Email), newPassword).RequireStatus(http.StatusNoContent)

	client.Login(client.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	code := obtainResetCode(t, server, client.Email)
	confirmReset(client, client.Email, code, newPassword).RequireStatus(http.StatusNoContent)

	confirmReset(client, client.Email, code, "a third password").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
}

func TestResetCodeExpiresAndCanBeRequestedAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	code := obtainResetCode(t, server, client.Email)

	server.AdvanceClock(16 * time.Minute)

	confirmReset(client, client.Email, code, newPassword).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
	confirmReset(client, client.Email, obtainResetCode(t, server, client.Email), newPassword).RequireStatus(http.StatusNoContent)
}

func TestResetDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()

	for _, email := range []string{client.Email, "nobody@inkfold.test"} {
		confirmReset(client, email, "000000", newPassword).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
		assert.Empty(t, requestReset(client, email).RequireStatus(http.StatusAccepted).Body)
	}
}

func TestResetAttemptsAreLimitedAcrossReplicas(t *testing.T) {
	t.Parallel()
	first := testserver.Start(t, testserver.Settings{"RESET_ATTEMPTS_PER_DAY": "1"})
	email := first.RegisterUser().Email
	confirmReset(first.NewClient(), email, "000000", newPassword).RequireStatus(http.StatusBadRequest)
	code := obtainResetCode(t, first, email)

	client := first.StartReplica().NewClient()

	requestReset(client, email).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	confirmReset(client, email, code, newPassword).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
