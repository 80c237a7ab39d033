package notesync

import (
	"fmt"
	"slices"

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

// ParseOperation validates the JSON of one PushOperation.
func ParseOperation(validator *validation.Validator, data []byte) (Operation, error) {
	value, err := validator.ParseJSON("PushOperation", data)
	if err != nil {
		return Operation{}, err
	}
	var request api.PushOperation
	if err := validation.Unmarshal(data, &request); err != nil {
		return Operation{}, err
	}
	operation := Operation{
		ID:                 request.OperationID,
		BaseSequenceNumber: request.BaseSequenceNumber,
		Note:               Note{ID: request.NoteID, Version: request.Version, UpdatedAt: request.UpdatedAt, DeviceID: request.DeviceID},
	}
	snapshot := getMember[map[string]any](value, "snapshot")
	switch {
	case snapshot == nil:
		return operation, nil
	case len(request.Snapshot) > maxSnapshotBytes:
		return Operation{}, ErrNoteTooLarge
	case snapshot["id"] != request.NoteID:
		return Operation{}, &validation.Error{Field: "snapshot.id", Reason: "value differs from noteId"}
	case getContentDepth(snapshot["body"]) > maxBodyDepth:
		return Operation{}, &validation.Error{Field: "snapshot.body", Reason: fmt.Sprintf("content nests deeper than %d levels", maxBodyDepth)}
	}
	operation.Note.Snapshot = request.Snapshot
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
