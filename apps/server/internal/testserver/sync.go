package testserver

import (
	"fmt"
	"net/http"

	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/dev/samplenote"
)

// PushResult has the fields of every kind of push result.
type PushResult struct {
	Status          string         `json:"status"`
	SequenceNumber  int64          `json:"sequenceNumber"`
	MissingMediaIDs []string       `json:"missingMediaIds"`
	Note            api.StoredNote `json:"note"`
	Error           api.Error      `json:"error"`
}

type pushResponse struct {
	Results []PushResult `json:"results"`
}

// SendPush sends operations in one request.
func (c *Client) SendPush(operations ...samplenote.Object) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, "/sync/push", samplenote.NewPushRequest(c.DatabaseGeneration, operations...))
}

// PushOperations returns the results of a push that must succeed as a whole.
func (c *Client) PushOperations(operations ...samplenote.Object) []PushResult {
	c.t.Helper()
	var body pushResponse
	c.SendPush(operations...).RequireStatus(http.StatusOK).DecodeJSON(&body)
	require.Len(c.t, body.Results, len(operations))
	return body.Results
}

// PushSnapshot returns the result of one write that must be accepted.
func (c *Client) PushSnapshot(snapshot samplenote.Object, baseSequenceNumber int64) PushResult {
	c.t.Helper()
	result := c.PushOperations(samplenote.NewOperation(snapshot, baseSequenceNumber).With("deviceId", c.Device.ID))[0]
	require.Equal(c.t, "accepted", result.Status, result.Error.Message)
	return result
}

// GetPullPath returns the path and query of a pull.
func (c *Client) GetPullPath(since int64) string {
	return fmt.Sprintf("/sync/pull?since=%d&schemaVersion=1&databaseGeneration=%s", since, c.DatabaseGeneration)
}

// PullPage returns the page that follows the cursor since.
func (c *Client) PullPage(since int64) api.PullResponse {
	c.t.Helper()
	var page api.PullResponse
	c.Send(http.MethodGet, c.GetPullPath(since), nil).RequireStatus(http.StatusOK).DecodeJSON(&page)
	return page
}

// PullAllNotes returns the notes of every page.
func (c *Client) PullAllNotes() []api.StoredNote {
	c.t.Helper()
	var notes []api.StoredNote
	for page := (api.PullResponse{HasMore: true}); page.HasMore; {
		page = c.PullPage(page.Cursor)
		notes = append(notes, page.Notes...)
	}
	return notes
}
