package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/internal/testserver"
)

const (
	day         = 24 * time.Hour
	newPassword = "a different password"
)

func listSessions(client *testserver.Client) testserver.Response {
	return client.Send(http.MethodGet, "/account/sessions", nil)
}

func requireSignedOut(client *testserver.Client) {
	listSessions(client).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	client.RefreshAccessToken().RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestEmailIsTrimmedAndCaseInsensitive(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone, tablet := server.NewClient(), server.NewClient()
	phone.Register("  Ada@Inkfold.test\n", testserver.Password).RequireStatus(http.StatusCreated)

	tablet.Login("ADA@inkfold.TEST ", testserver.Password).RequireStatus(http.StatusOK)

	assert.Equal(t, phone.UserID, tablet.UserID)
	assert.Equal(t, "ada@inkfold.test", tablet.Email)
	server.NewClient().Register("ada@INKFOLD.test", newPassword).RequireError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestRegisterNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	for _, email := range []string{"", "ada", "Ada <ada@inkfold.test>", "ada@inkfold.test\r\nBcc: b@inkfold.test", "a\x00@inkfold.test"} {
		client.Register(email, testserver.Password).RequireInvalidField("email")
	}
	client.Register("ada@inkfold.test", "1234567").RequireInvalidField("password")
	client.Device.Platform = "palm"
	client.Register("ada@inkfold.test", testserver.Password).RequireInvalidField("device.platform")
}

func TestEveryPasswordRouteRefusesMoreThan72Bytes(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()
	longest := strings.Repeat("密", 24)
	tooLong := longest + "x"
	client.Register("ada@inkfold.test", longest).RequireStatus(http.StatusCreated)

	client.Register("bob@inkfold.test", tooLong).RequireInvalidField("password")
	client.Login(client.Email, tooLong).RequireInvalidField("password")
	changePassword(client, tooLong, newPassword).RequireInvalidField("currentPassword")
	changePassword(client, longest, tooLong).RequireInvalidField("newPassword")
	deleteAccount(client, tooLong).RequireInvalidField("password")
	confirmReset(client, client.Email, "123456", tooLong).RequireInvalidField("newPassword")
}

func TestLoginDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	email := server.RegisterUser().Email

	wrongPassword := server.NewClient().Login(email, "wrong password")
	unknownEmail := server.NewClient().Login("nobody@inkfold.test", "wrong password")

	assert.Equal(t,
		wrongPassword.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials),
		unknownEmail.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials))
}

func TestLoginAttemptsForOneEmailAreLimitedAcrossReplicas(t *testing.T) {
	t.Parallel()
	first := testserver.Start(t, testserver.Settings{"PASSWORD_ATTEMPTS_PER_HOUR": "2"})
	second := first.StartReplica()
	first.NewClient().Login("ada@inkfold.test", "guess 1").RequireStatus(http.StatusUnauthorized)
	second.NewClient().Login("ADA@inkfold.test", "guess 2").RequireStatus(http.StatusUnauthorized)

	response := first.NewClient().Login("ada@inkfold.test", "guess 3")

	assert.Positive(t, *response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited).RetryAfterSeconds)
	first.NewClient().Login("bob@inkfold.test", "guess 1").RequireStatus(http.StatusUnauthorized)
}

func loginForwardedFor(client *testserver.Client, address string) testserver.Response {
	request := client.NewRequest(http.MethodPost, "/auth/login", api.SignInRequest{Email: "ada@inkfold.test", Password: "guess", Device: client.Device})
	request.Header.Set("X-Forwarded-For", address)
	return client.SendRequest(request)
}

func TestForwardedAddressOfAnUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, testserver.Settings{"AUTH_REQUESTS_PER_MINUTE": "1"}).NewClient()
	loginForwardedFor(client, "192.0.2.1").RequireStatus(http.StatusUnauthorized)

	loginForwardedFor(client, "192.0.2.2").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestClientsBehindATrustedProxyAreLimitedPerNetwork(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, testserver.Settings{"AUTH_REQUESTS_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.1"}).NewClient()

	for _, address := range []string{"192.0.2.1", "192.0.2.2", "2001:db8:0:1::1", "2001:db8:0:2::1"} {
		loginForwardedFor(client, address).RequireStatus(http.StatusUnauthorized)
	}
	loginForwardedFor(client, "2001:db8:0:2::ffff").RequireStatus(http.StatusTooManyRequests)
}

func TestRefreshReplacesAnExpiredAccessToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	server.AdvanceClock(16 * time.Minute)
	listSessions(client).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)

	client.RefreshAccessToken().RequireStatus(http.StatusOK)

	listSessions(client).RequireStatus(http.StatusOK)
}

func TestRefreshTokenStaysValidWhileItIsUsed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()

	for range 3 {
		server.AdvanceClock(179 * day)
		require.NoError(t, server.Accounts.DeleteExpiredSessions(t.Context()))
		client.RefreshAccessToken().RequireStatus(http.StatusOK)
	}
}

func TestSessionEndsAfter180IdleDays(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()

	server.AdvanceClock(181 * day)

	requireSignedOut(client)
}

func TestAccessAndRefreshTokensAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()

	client.AccessToken, client.RefreshToken = client.RefreshToken, client.AccessToken

	requireSignedOut(client)
}

func TestTokensSignedWithAnotherSecretAreRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()

	client.BaseURL = server.StartReplica(testserver.Settings{"TOKEN_SECRET": strings.Repeat("x", 32)}).URL

	requireSignedOut(client)
}

func TestLogoutEndsOnlyItsSessionAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.RegisterUser()
	tablet := server.AddDevice(phone)

	for range 2 {
		phone.Send(http.MethodPost, "/auth/logout", api.RefreshTokenRequest{RefreshToken: phone.RefreshToken}).RequireStatus(http.StatusNoContent)
	}

	requireSignedOut(phone)
	listSessions(tablet).RequireStatus(http.StatusOK)
}

func TestLoginReplacesTheEarlierSessionOfTheDevice(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	earlierSession := *client

	client.Login(client.Email, testserver.Password).RequireStatus(http.StatusOK)

	requireSignedOut(&earlierSession)
	listSessions(client).RequireStatus(http.StatusOK)
}
