package httpapi

import (
	"bufio"
	"cmp"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/go-json-experiment/json/jsontext"

	"inkfold/server/api"
	"inkfold/server/internal/notesync"
	"inkfold/server/internal/validation"
)

const (
	defaultPageLimit = 500
	pageBufferBytes  = 32 << 10
)

// pushRequest is api.PushRequest with undecoded operations, so that each is validated on its own.
type pushRequest struct {
	SchemaVersion      *int             `json:"schemaVersion"`
	DatabaseGeneration *string          `json:"databaseGeneration"`
	Operations         []jsontext.Value `json:"operations"`
}

// pushResponse is api.PushResponse with each result as its concrete generated type.
type pushResponse struct {
	Results []any `json:"results"`
}

func (h *handlers) PushNotes(c *gin.Context) {
	request, err := readPushRequest(c)
	if err != nil {
		respondError(c, err)
		return
	}
	response := pushResponse{Results: make([]any, len(request.Operations))}
	var operations []notesync.Operation
	var requestIndexes []int
	for index, data := range request.Operations {
		operation, err := notesync.ParseOperation(h.validator, data)
		if err != nil {
			_, body := describeError(err)
			response.Results[index] = api.RejectedResult{Status: api.RejectedResultStatusRejected, Error: body}
			continue
		}
		operations = append(operations, operation)
		requestIndexes = append(requestIndexes, index)
	}
	results, err := h.Notes.PushNotes(c.Request.Context(), getPrincipal(c).UserID, *request.DatabaseGeneration, operations)
	if err != nil {
		respondError(c, err)
		return
	}
	for index, result := range results {
		response.Results[requestIndexes[index]] = toPushResult(result)
	}
	respondJSON(c, http.StatusOK, response)
}

func (h *handlers) PullNotes(c *gin.Context, params api.PullNotesParams) {
	limit := defaultPageLimit
	if params.Limit != nil {
		limit = *params.Limit
	}
	err := cmp.Or(
		notesync.CheckSchemaVersion(params.SchemaVersion),
		h.validator.ValidateField("SequenceNumber", "since", params.Since),
		h.validator.ValidateField("PageLimit", "limit", limit),
	)
	if err != nil {
		respondError(c, err)
		return
	}
	page, err := h.Notes.PullNotes(c.Request.Context(), getPrincipal(c).UserID, params.DatabaseGeneration, params.Since, limit)
	if err != nil {
		respondError(c, err)
		return
	}
	respondPage(c, page)
}

// respondPage writes an api.PullResponse. It copies each snapshot as stored, because a JSON encoder
// would parse it again, which costs more than the rest of the pull.
func respondPage(c *gin.Context, page notesync.Page) {
	c.Header("Content-Type", jsonContentType)
	output := bufio.NewWriterSize(c.Writer, pageBufferBytes)
	defer output.Flush()
	fmt.Fprintf(output, `{"cursor":%d,"hasMore":%t,"notes":[`, page.Cursor, page.HasMore)
	separator := ""
	for _, note := range page.Notes {
		if note.Snapshot == nil {
			note.Snapshot = []byte("null")
		}
		// Quoting fails only for invalid UTF-8, which PostgreSQL does not store.
		deviceID, _ := jsontext.AppendQuote(nil, note.DeviceID)
		fmt.Fprintf(output, `%s{"noteId":"%s","sequenceNumber":%d,"version":%d,"updatedAt":%d,"deviceId":%s,"snapshot":%s}`,
			separator, note.ID, note.SequenceNumber, note.Version, note.UpdatedAt, deviceID, note.Snapshot)
		separator = ","
	}
	fmt.Fprint(output, "]}")
}

func readPushRequest(c *gin.Context) (pushRequest, error) {
	var request pushRequest
	body, err := readBody(c)
	if err != nil {
		return request, err
	}
	// These defects must reject only the operation that contains them.
	err = validation.Unmarshal(body, &request, jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))
	const missingReason = "property is missing"
	switch {
	case err != nil:
		return request, err
	case request.SchemaVersion == nil:
		return request, &validation.Error{Field: "schemaVersion", Reason: missingReason}
	case request.DatabaseGeneration == nil:
		return request, &validation.Error{Field: "databaseGeneration", Reason: missingReason}
	case request.Operations == nil:
		return request, &validation.Error{Field: "operations", Reason: missingReason}
	case len(request.Operations) > notesync.MaxOperationCount:
		reason := fmt.Sprintf("maximum number of items is %d", notesync.MaxOperationCount)
		return request, &validation.Error{Field: "operations", Reason: reason}
	default:
		return request, notesync.CheckSchemaVersion(*request.SchemaVersion)
	}
}

func toPushResult(result notesync.Result) any {
	if result.IsStale {
		return api.StaleResult{Status: api.StaleResultStatusStale, Note: toStoredNote(result.StoredNote)}
	}
	return api.AcceptedResult{
		Status:          api.AcceptedResultStatusAccepted,
		SequenceNumber:  result.SequenceNumber,
		MissingMediaIds: result.MissingMediaIDs,
	}
}

func toStoredNote(note notesync.Note) api.StoredNote {
	return api.StoredNote{
		NoteID:         note.ID,
		SequenceNumber: note.SequenceNumber,
		Version:        note.Version,
		UpdatedAt:      note.UpdatedAt,
		DeviceID:       note.DeviceID,
		Snapshot:       note.Snapshot,
	}
}
