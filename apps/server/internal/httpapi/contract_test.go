package httpapi_test

import (
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/internal/testserver"
)

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

type contractRoute struct {
	method    string
	path      string
	operation *openapi3.Operation
}

func listContractRoutes(t *testing.T) []contractRoute {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	require.NoError(t, contract.Validate(t.Context()))
	var routes []contractRoute
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes = append(routes, contractRoute{method, path, operation})
		}
	}
	return routes
}

func TestRouterServesExactlyTheRoutesOfTheContract(t *testing.T) {
	t.Parallel()
	var expected, actual []string
	for _, route := range listContractRoutes(t) {
		expected = append(expected, route.method+" "+pathParameterPattern.ReplaceAllString(route.path, ":$1"))
	}

	for _, route := range testserver.Start(t).Router.Routes() {
		actual = append(actual, route.Method+" "+route.Path)
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestEveryRouteWithUserDataRequiresAnAccessToken(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()
	publicPathPattern := regexp.MustCompile(`^/(info$|health/|auth/|sync/live$)`)

	for _, route := range listContractRoutes(t) {
		if publicPathPattern.MatchString(route.path) {
			continue
		}
		for _, client.AccessToken = range []string{"", "not.a.token"} {
			path := pathParameterPattern.ReplaceAllString(route.path, uuid.NewString())
			client.Send(route.method, path, nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		}
	}
}

func TestEveryJSONRouteRefusesAMalformedBody(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()

	for _, route := range listContractRoutes(t) {
		if body := route.operation.RequestBody; body == nil || body.Value.Content["application/json"] == nil {
			continue
		}
		for _, body := range []string{"", `{"email":`, "[]", "{} {}", "\xff\xfe", strings.Repeat("[", 16_000)} {
			client.Send(route.method, route.path, body).RequireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
		}
		assert.NotNil(t, client.Send(route.method, route.path, "{}").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidField).Field)
	}
}

func TestEveryPathParameterMustBeALowerCaseUUID(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()

	for _, route := range listContractRoutes(t) {
		for _, match := range pathParameterPattern.FindAllStringSubmatch(route.path, -1) {
			for _, value := range []string{"1", "%00", "%2E%2E", "%25", "ABCDEF00-0000-4000-8000-000000000000"} {
				client.Send(route.method, strings.Replace(route.path, match[0], value, 1), nil).RequireInvalidField(match[1])
			}
		}
	}
}

func TestLoneSurrogateIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	response := client.Send(http.MethodPost, "/auth/login", `{"device":{"name":"\udc00"}}`)

	assert.Equal(t, new("device.name"), response.RequireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest).Field)
}

func TestBodyOverTheLimitIsRefusedBeforeItIsRead(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	request := client.NewRequest(http.MethodPost, "/sync/push", zeroReader{})
	request.ContentLength = 8<<20 + 1
	request.Header.Set("Expect", "100-continue")

	client.SendRequest(request).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestChunkedBodyOverTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	response := client.Send(http.MethodPost, "/auth/login", io.LimitReader(zeroReader{}, 16<<10+1))

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestUnknownRouteAndMethodGetAnErrorBody(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	client.Send(http.MethodGet, "/notes", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	client.Send(http.MethodGet, "/sync/push", nil).RequireError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}
