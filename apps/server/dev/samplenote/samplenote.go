// Package samplenote builds the note JSON that tests and benchmarks send.
package samplenote

import (
	"maps"
	"strings"

	"github.com/google/uuid"
)

// Timestamp is the time of every sample, in epoch milliseconds.
const Timestamp = 1_700_000_000_120

// Object is a JSON object. Unlike a generated type, it can also hold invalid values.
type Object map[string]any

// With returns a copy of the object in which the member name has value.
func (o Object) With(name string, value any) Object {
	object := maps.Clone(o)
	object[name] = value
	return object
}

// Without returns a copy of the object that lacks the member name.
func (o Object) Without(name string) Object {
	object := maps.Clone(o)
	delete(object, name)
	return object
}

// NewSnapshot returns a note with a new id and one paragraph per line of text.
func NewSnapshot(title, text string) Object {
	var paragraphs []Object
	for line := range strings.SplitSeq(text, "\n") {
		paragraphs = append(paragraphs, Object{"type": "paragraph", "content": []Object{{"type": "text", "text": line}}})
	}
	return Object{
		"id": uuid.NewString(), "title": title, "body": Object{"type": "doc", "content": paragraphs},
		"isChecklist": false, "checklistItems": []Object{}, "conversionId": nil,
		"colour": "white", "shape": "rounded", "pattern": "none",
		"state": "active", "trashedAt": nil, "isPinned": false, "isPrivate": false,
		"createdAt": Timestamp, "updatedAt": Timestamp, "deviceId": "sample-device", "version": 1,
		"tags": []Object{}, "reminders": []Object{}, "attachments": []Object{}, "aiResults": []Object{},
	}
}

// NewAttachment returns the metadata of a file attachment.
func NewAttachment(mediaID string) Object {
	return Object{
		"id": mediaID, "kind": "file", "fileName": "report.pdf", "mime": "application/pdf", "sizeBytes": 4,
		"durationMs": nil, "transcript": nil, "recognizedText": nil, "waveformPeaks": nil,
		"strokesMediaId": nil, "createdAt": Timestamp,
	}
}

// NewOperation returns a push operation that replaces baseSequenceNumber with snapshot.
func NewOperation(snapshot Object, baseSequenceNumber int64) Object {
	return Object{
		"operationId": uuid.NewString(), "noteId": snapshot["id"], "baseSequenceNumber": baseSequenceNumber,
		"version": 1, "updatedAt": Timestamp, "deviceId": "sample-device", "snapshot": snapshot,
	}
}

// NewPushRequest returns the body of a push.
func NewPushRequest(databaseGeneration string, operations ...Object) Object {
	return Object{"schemaVersion": 1, "databaseGeneration": databaseGeneration, "operations": operations}
}
