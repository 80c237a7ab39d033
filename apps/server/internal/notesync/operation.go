package notesync

import (
	"fmt"
	"slices"
	"sync"

	"github.com/go-json-experiment/json/jsontext"

	"inkfold/server/api"
	"inkfold/server/internal/validation"
)

const (
	// MaxOperationCount is the number of operations that one push may hold.
	MaxOperationCount = 200
	// maxSnapshotBytes is twice the app's limit, because the merge of two valid notes can be
	// larger than either.
	maxSnapshotBytes = 4 << 20
	maxBodyDepth     = 48
	// parseChunkSize is the number of operations that one goroutine validates.
	parseChunkSize = 25
)

// ErrNoteTooLarge rejects an operation whose snapshot exceeds maxSnapshotBytes.
var ErrNoteTooLarge = fmt.Errorf("snapshot exceeds %d bytes", maxSnapshotBytes)

// Operation is a valid request to replace a note.
type Operation struct {
	ID                 string
	BaseSequenceNumber int64
	// Note is the new state, without a sequence number.
	Note      Note
	IsTrashed bool
	MediaIDs  []string
}

// ParseOperations validates the JSON of a push's operations. At each index it returns either the
// operation or its error. Validation is most of the cost of a large push, so it runs in parallel.
func ParseOperations(validator *validation.Validator, values []jsontext.Value) ([]Operation, []error) {
	operations, errs := make([]Operation, len(values)), make([]error, len(values))
	parseChunk := func(startIndex int) {
		for index := startIndex; index < min(startIndex+parseChunkSize, len(values)); index++ {
			operations[index], errs[index] = parseOperation(validator, values[index])
		}
	}
	var parsers sync.WaitGroup
	for startIndex := parseChunkSize; startIndex < len(values); startIndex += parseChunkSize {
		parsers.Go(func() { parseChunk(startIndex) })
	}
	parseChunk(0)
	parsers.Wait()

	isNoteSeen := make(map[string]bool, len(values))
	for index, operation := range operations {
		if errs[index] == nil && isNoteSeen[operation.Note.ID] {
			errs[index] = &validation.Error{Field: "noteId", Reason: "an earlier operation of the push has this value"}
		}
		isNoteSeen[operation.Note.ID] = true
	}
	return operations, errs
}

func parseOperation(validator *validation.Validator, data []byte) (Operation, error) {
	var request api.PushOperation
	if err := validation.Unmarshal(data, &request); err != nil {
		return Operation{}, err
	}
	if len(request.Snapshot) > maxSnapshotBytes {
		return Operation{}, ErrNoteTooLarge
	}
	value, err := validator.ParseJSON("PushOperation", data)
	if err != nil {
		return Operation{}, err
	}
	operation := Operation{
		ID:                 request.OperationID,
		BaseSequenceNumber: request.BaseSequenceNumber,
		Note: Note{
			ID:        request.NoteID,
			Version:   request.Version,
			UpdatedAt: request.UpdatedAt,
			DeviceID:  request.DeviceID,
			Snapshot:  string(request.Snapshot),
		},
	}
	snapshot := getMember[map[string]any](value, "snapshot")
	switch {
	case snapshot == nil:
		return operation, nil
	case snapshot["id"] != request.NoteID:
		return Operation{}, &validation.Error{Field: "snapshot.id", Reason: "value differs from noteId"}
	case getContentDepth(snapshot["body"]) > maxBodyDepth:
		return Operation{}, &validation.Error{Field: "snapshot.body", Reason: fmt.Sprintf("content nests deeper than %d levels", maxBodyDepth)}
	}
	operation.IsTrashed = snapshot["state"] == string(api.NoteSnapshotStateTrashed)
	operation.MediaIDs = listMediaIDs(snapshot)
	return operation, nil
}

func listMediaIDs(snapshot any) []string {
	var mediaIDs []string
	for _, attachment := range getMember[[]any](snapshot, "attachments") {
		for _, name := range []string{"id", "strokesMediaId"} {
			if mediaID := getMember[string](attachment, name); mediaID != "" && !slices.Contains(mediaIDs, mediaID) {
				mediaIDs = append(mediaIDs, mediaID)
			}
		}
	}
	return mediaIDs
}

func getContentDepth(node any) int {
	childDepth := 0
	for _, child := range getMember[[]any](node, "content") {
		childDepth = max(childDepth, getContentDepth(child))
	}
	return childDepth + 1
}

// getMember returns a member of a generic JSON object, or the zero value if it is not a T.
func getMember[T any](object any, name string) T {
	members, _ := object.(map[string]any)
	member, _ := members[name].(T)
	return member
}
