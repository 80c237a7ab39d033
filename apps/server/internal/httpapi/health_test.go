package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"inkfold/server/internal/testserver"
)

func TestHealthyServerIdentifiesItself(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	client.Send(http.MethodGet, "/health/live", nil).RequireStatus(http.StatusNoContent)
	assert.JSONEq(t, `{"isRedisReachable":true}`, string(client.Send(http.MethodGet, "/health/ready", nil).Body))
	assert.JSONEq(t, `{"service":"inkfold","schemaVersion":1}`, string(client.Send(http.MethodGet, "/info", nil).Body))
}
