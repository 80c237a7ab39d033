package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/dev/samplenote"
	"inkfold/server/internal/testserver"
)

func newNestedBody(depth int) samplenote.Object {
	node := samplenote.Object{"type": "text", "text": "leaf", "marks": []samplenote.Object{{"type": "link", "attrs": samplenote.Object{"href": "x"}}}}
	for range depth - 1 {
		node = samplenote.Object{"type": "listItem", "content": []samplenote.Object{node}}
	}
	return node.With("type", "doc")
}

func TestSnapshotAtEveryLimitOfTheAppRoundTripsUnchanged(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	text := "\"quotes\" `ticks` \\u0000 </script> %s \u2028 \x01 \uFFFD 你好 👩‍👩‍👧"
	derivedID := "ffffffff-ffff-ffff-ffff-ffffffffffff"
	recording := samplenote.NewAttachment(derivedID).With("kind", "audio").With("fileName", "").With("mime", "").
		With("durationMs", 1234.5).With("transcript", text).With("waveformPeaks", []float64{0, 1e-7, 1})
	snapshot := newSnapshot().
		With("title", strings.Repeat("😀", 200)).
		With("body", newNestedBody(48)).
		With("createdAt", -86_400_000).
		With("conversionId", derivedID).
		With("attachments", slices.Repeat([]samplenote.Object{recording}, 30)).
		With("checklistItems", []samplenote.Object{{"id": derivedID, "text": text, "done": true, "order": -0.5}}).
		With("tags", []samplenote.Object{{"name": strings.Repeat("😀", 40), "category": nil, "source": "ai", "isDismissed": true}}).
		With("reminders", []samplenote.Object{{
			"id": derivedID, "fireAt": 253_402_300_799_000, "repeat": "monthly", "source": "user", "status": "scheduled",
			"sourceText": text, "isUserEdited": true, "snoozedUntil": nil,
		}}).
		With("aiResults", []samplenote.Object{{
			"id": derivedID, "kind": "answer", "engine": "cloud", "text": text, "caption": "", "attachmentId": nil, "createdAt": 0,
		}})
	client.Device.ID = text

	client.PushSnapshot(snapshot, 0)

	assert.Equal(t, []api.StoredNote{{
		NoteID: snapshot["id"].(string), SequenceNumber: 1, Version: 1, UpdatedAt: samplenote.Timestamp,
		DeviceID: text, Snapshot: testserver.EncodeJSON(t, snapshot),
	}}, client.PullAllNotes())
}

func TestInvalidOperationIsRejectedByFieldAndBlocksNoOther(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	snapshot := newSnapshot()
	operation := samplenote.NewOperation(snapshot, 0)
	withField := func(name string, value any) samplenote.Object {
		return operation.With("snapshot", snapshot.With(name, value))
	}
	longTag := samplenote.Object{"name": strings.Repeat("x", 41), "category": nil, "source": "user", "isDismissed": false}
	testCases := []struct {
		expectedField string
		operation     samplenote.Object
	}{
		{"noteId", operation.With("noteId", "ABCDEF00-0000-4000-8000-000000000000")},
		{"operationId", operation.Without("operationId")},
		{"baseSequenceNumber", operation.With("baseSequenceNumber", -1)},
		{"version", operation.With("version", jsontext.Value("1e30"))},
		{"updatedAt", operation.With("updatedAt", 1.5)},
		{"deviceId", operation.With("deviceId", "a\x00")},
		{"snapshot", operation.Without("snapshot")},
		{"snapshot", operation.With("snapshot", "text")},
		{"snapshot.tags", operation.With("snapshot", snapshot.Without("tags"))},
		{"snapshot.id", withField("id", uuid.NewString())},
		{"snapshot.title", withField("title", strings.Repeat("x", 201))},
		{"snapshot.title", withField("title", jsontext.Value(`"\ud83d"`))},
		{"snapshot.title", withField("title", jsontext.Value("\"\xff\""))},
		{"snapshot.shape", withField("shape", "triangle")},
		{"snapshot.tags.0.name", withField("tags", []samplenote.Object{longTag})},
		{"snapshot.attachments", withField("attachments", slices.Repeat([]samplenote.Object{samplenote.NewAttachment(uuid.NewString())}, 31))},
		{"snapshot.attachments.0.id", withField("attachments", []samplenote.Object{samplenote.NewAttachment("../file")})},
		{"snapshot.body", withField("body", newNestedBody(49))},
		{"snapshot.body.type", withField("body", jsontext.Value(`{"type":"doc","type":"doc","content":[]}`))},
		{"snapshot.body.content.0.content.0.text", withField("body", samplenote.NewSnapshot("", "a\x00b")["body"])},
		{"snapshot", withField("a\x00", true)},
		{"snapshot.extra" + strings.Repeat(".0", 254), withField("extra", jsontext.Value(strings.Repeat("[", 5000)+strings.Repeat("]", 5000)))},
	}

	for _, testCase := range testCases {
		results := client.PushOperations(testCase.operation, samplenote.NewOperation(newSnapshot(), 0))

		require.Equal(t, "rejected", results[0].Status, testCase.expectedField)
		assert.Equal(t, &testCase.expectedField, results[0].Error.Field, results[0].Error.Message)
		assert.Equal(t, "accepted", results[1].Status, testCase.expectedField)
	}
	assert.Len(t, client.PullAllNotes(), len(testCases))
}

func TestSnapshotSizeLimitIsFourMebibytes(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	text := strings.Repeat("x", 4<<20-len(testserver.EncodeJSON(t, samplenote.NewSnapshot("", ""))))

	client.PushSnapshot(samplenote.NewSnapshot("", text), 0)
	result := client.PushOperations(samplenote.NewOperation(samplenote.NewSnapshot("", text+"x"), 0))[0]

	assert.Equal(t, api.ErrorCodeNoteTooLarge, result.Error.Code)
}

func TestPushRefusesAnInvalidEnvelope(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	request := samplenote.NewPushRequest(client.DatabaseGeneration, newOperations(1)...)

	for field := range request {
		client.Send(http.MethodPost, "/sync/push", request.Without(field)).RequireInvalidField(field)
		client.Send(http.MethodPost, "/sync/push", request.With(field, true)).RequireInvalidField(field)
	}
	client.SendPush(newOperations(201)...).RequireInvalidField("operations")
	assert.Empty(t, client.PullAllNotes())
}
