package httpapi

import (
	"bufio"
	"cmp"
	"fmt"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/go-json-experiment/json/jsontext"

	"inkfold/server/api"
	"inkfold/server/internal/notesync"
	"inkfold/server/internal/validation"
)

const (
	defaultPageLimit = 500
	pageBufferBytes  = 128 << 10
)

// pushRequest is api.PushRequest with undecoded operations, so that each is validated on its own.
type pushRequest struct {
	SchemaVersion      *int             `json:"schemaVersion"`
	DatabaseGeneration *string          `json:"databaseGeneration"`
	Operations         []jsontext.Value `json:"operations"`
}

// pushResponse is api.PushResponse with each result as a concrete value.
type pushResponse struct {
	Results []any `json:"results"`
}

func (h *handlers) PushNotes(c *gin.Context) {
	request, err := readPushRequest(c)
	if err != nil {
		respondError(c, err)
		return
	}
	operations, parseErrors := notesync.ParseOperations(h.validator, request.Operations)
	validOperations := make([]notesync.Operation, 0, len(operations))
	for index, operation := range operations {
		if parseErrors[index] == nil {
			validOperations = append(validOperations, operation)
		}
	}
	results, err := h.Notes.PushNotes(c.Request.Context(), getPrincipal(c).UserID, *request.DatabaseGeneration, validOperations)
	if err != nil {
		respondError(c, err)
		return
	}
	response := pushResponse{Results: make([]any, len(operations))}
	for index, operation := range operations {
		response.Results[index] = toPushResult(results[operation.Note.ID], parseErrors[index])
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

// respondPage writes an api.PullResponse.
func respondPage(c *gin.Context, page notesync.Page) {
	c.Header("Content-Type", jsonContentType)
	output := bufio.NewWriterSize(c.Writer, pageBufferBytes)
	defer output.Flush()
	fmt.Fprintf(output, `{"cursor":%d,"hasMore":%t,"notes":[`, page.Cursor, page.HasMore)
	for index, note := range page.Notes {
		buffer := output.AvailableBuffer()
		if index > 0 {
			buffer = append(buffer, ',')
		}
		// A write fails only if the client has disconnected.
		_, _ = output.Write(appendStoredNote(buffer, note))
	}
	fmt.Fprint(output, "]}")
}

// appendStoredNote appends the JSON of an api.StoredNote. It copies the snapshot as stored, because
// a JSON encoder would parse it again, which costs more than the rest of a pull.
func appendStoredNote(buffer []byte, note notesync.Note) []byte {
	// Quoting fails only for invalid UTF-8, which PostgreSQL does not store.
	buffer, _ = jsontext.AppendQuote(append(buffer, `{"noteId":`...), note.ID)
	buffer, _ = jsontext.AppendQuote(append(buffer, `,"deviceId":`...), note.DeviceID)
	buffer = strconv.AppendInt(append(buffer, `,"sequenceNumber":`...), note.SequenceNumber, 10)
	buffer = strconv.AppendInt(append(buffer, `,"version":`...), note.Version, 10)
	buffer = strconv.AppendInt(append(buffer, `,"updatedAt":`...), note.UpdatedAt, 10)
	buffer = append(append(buffer, `,"snapshot":`...), note.Snapshot...)
	return append(buffer, '}')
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

func toPushResult(result notesync.Result, parseErr error) any {
	if parseErr != nil {
		_, body := describeError(parseErr)
		return api.RejectedResult{Status: api.RejectedResultStatusRejected, Error: body}
	}
	if result.IsStale {
		return gin.H{"status": api.StaleResultStatusStale, "note": jsontext.Value(appendStoredNote(nil, result.StoredNote))}
	}
	return api.AcceptedResult{
		Status:          api.AcceptedResultStatusAccepted,
		SequenceNumber:  result.SequenceNumber,
		MissingMediaIds: result.MissingMediaIDs,
	}
}
