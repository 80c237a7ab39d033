package testserver

import (
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
)

// loadContractRouter finds the OpenAPI operation of a request. Its schemas refuse undeclared
// properties, so that a response cannot gain one without the contract.
var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	for _, schema := range contract.Components.Schemas {
		if len(schema.Value.Properties) > 0 {
			schema.Value.AdditionalProperties = openapi3.AdditionalProperties{Has: new(false)}
		}
	}
	return legacy.NewRouter(contract)
})

// Response is a complete HTTP response that conforms to the OpenAPI contract.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %.500s", r.Body)
	return r
}

// RequireError fails the test unless the response is the expected error, which it returns.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	var body api.Error
	r.RequireStatus(expectedStatus).DecodeJSON(&body)
	require.Equal(r.t, expectedCode, body.Code, body.Message)
	return body
}

// RequireInvalidField fails the test unless the response is a 400 that names expectedField.
func (r Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	require.Equal(r.t, &expectedField, r.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidField).Field)
}

// DecodeJSON decodes the body into target.
func (r Response) DecodeJSON(target any) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal(r.Body, target))
}

func readResponse(t *testing.T, response *http.Response) Response {
	t.Helper()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	router, err := loadContractRouter()
	require.NoError(t, err)
	// A request for a route that does not exist has no operation to conform to.
	if route, _, err := router.FindRoute(response.Request); err == nil {
		input := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: response.Request, Route: route},
			Status:                 response.StatusCode,
			Header:                 response.Header,
			Options: &openapi3filter.Options{
				IncludeResponseStatus: true,
				ExcludeResponseBody:   strings.HasPrefix(response.Header.Get("Content-Type"), "text/event-stream"),
			},
		}
		require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(body)),
			"the %d response of %s %s differs from openapi.yaml", response.StatusCode, route.Method, route.Path)
	}
	return Response{Status: response.StatusCode, Header: response.Header, Body: body, t: t}
}
