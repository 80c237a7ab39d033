package httpapi_test

import (
	"bufio"
	"io"
	"net/http"
	"net/http/httptest"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/dev/sampleai"
	"inkfold/server/internal/testserver"
)

const providerDeltaLine = "data: {\"choices\":[{\"delta\":{\"content\":\"Part\"}}]}\n\n"

type aiStreamResult struct {
	text          string
	lastEventType string
	errorCode     api.ErrorCode
}

func startServerWithProvider(t *testing.T, provider *httptest.Server, overrides ...testserver.Settings) *testserver.Server {
	t.Helper()
	t.Cleanup(provider.Close)
	return testserver.Start(t, append(overrides, testserver.Settings{
		"AI_BASE_URL":          provider.URL,
		"AI_TEXT_MODEL":        "text-model",
		"AI_VISION_MODEL":      "vision-model",
		"AI_TRANSCRIPTION_URL": provider.URL + "/audio/transcriptions",
	})...)
}

// parseAIStream checks every event of response against the AiEvent schema.
func parseAIStream(t *testing.T, response testserver.Response) aiStreamResult {
	t.Helper()
	require.Contains(t, response.RequireStatus(http.StatusOK).Header.Get("Content-Type"), "text/event-stream")
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var result aiStreamResult
	for line := range strings.Lines(string(response.Body)) {
		data, isDataLine := strings.CutPrefix(line, "data:")
		if !isDataLine {
			continue
		}
		var value any
		var event struct {
			Type  string    `json:"type"`
			Text  string    `json:"text"`
			Error api.Error `json:"error"`
		}
		require.NoError(t, json.Unmarshal([]byte(data), &value))
		require.NoError(t, contract.Components.Schemas["AiEvent"].Value.VisitJSON(value))
		require.NoError(t, json.Unmarshal([]byte(data), &event))
		result = aiStreamResult{text: result.text + event.Text, lastEventType: event.Type, errorCode: event.Error.Code}
	}
	return result
}

func requestSummary(client *testserver.Client, text string) testserver.Response {
	return client.Send(http.MethodPost, "/ai/summarise", api.SummariseRequest{Text: text})
}

func requestTranscript(client *testserver.Client, mediaID string) testserver.Response {
	return client.Send(http.MethodPost, "/ai/transcribe", api.TranscribeRequest{AttachmentID: mediaID})
}

func TestAIRoutesStreamChunksAndEndWithDone(t *testing.T) {
	t.Parallel()
	client := startServerWithProvider(t, sampleai.Start().Server).RegisterUser()
	recording, err := exec.CommandContext(t.Context(), "ffmpeg", "-f", "lavfi", "-i", "sine=duration=1", "-f", "adts", "-").Output()
	require.NoError(t, err, "the test needs ffmpeg on PATH")
	image := &api.AiImage{Mime: "image/png", Base64: "AAAA"}

	for expectedText, response := range map[string]testserver.Response{
		"Sample summary":       requestSummary(client, "note"),
		"received the picture": client.Send(http.MethodPost, "/ai/ask", api.AskRequest{Question: "What?", Image: image}),
		"[1]":                  client.Send(http.MethodPost, "/ai/ask", api.AskRequest{Question: "What?", Passages: []string{"note"}}),
		"Sample transcript":    requestTranscript(client, client.UploadMedia(recording)),
	} {
		result := parseAIStream(t, response)
		require.Contains(t, result.text, expectedText)
		require.Equal(t, "done", result.lastEventType)
	}
}

func TestSuggestTagsReturnsJSON(t *testing.T) {
	t.Parallel()
	client := startServerWithProvider(t, sampleai.Start().Server).RegisterUser()
	var response api.TagsResponse
	client.Send(http.MethodPost, "/ai/tags", api.TagsRequest{Text: "note", ExistingTags: []string{"Ideas"}}).DecodeJSON(&response)
	require.Equal(t, []api.TagSuggestion{{Name: "sample tag", Category: "other"}, {Name: "Ideas", Category: "ideas"}}, response.Tags)
}

func TestAIRoutesSaySoWithoutAProvider(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).RegisterUser()
	for _, response := range []testserver.Response{
		requestSummary(client, "note"),
		client.Send(http.MethodPost, "/ai/ask", api.AskRequest{Question: "What?", Passages: []string{"note"}}),
		client.Send(http.MethodPost, "/ai/tags", api.TagsRequest{Text: "note"}),
		requestTranscript(client, client.UploadMedia([]byte("audio"))),
	} {
		response.RequireError(http.StatusNotImplemented, api.ErrorCodeAiNotConfigured)
	}
}

func TestAIFailureBeforeTheFirstEventIsAnHTTPError(t *testing.T) {
	t.Parallel()
	client := startServerWithProvider(t, sampleai.Start().Server).RegisterUser()
	requestSummary(client, "[refuse]").RequireError(http.StatusForbidden, api.ErrorCodeAiRefused)
	requestSummary(client, "[offline]").RequireError(http.StatusBadGateway, api.ErrorCodeAiUnreachable)
	requestSummary(client, "").RequireInvalidField("text")
	client.Send(http.MethodPost, "/ai/ask", api.AskRequest{Question: "What?"}).RequireInvalidField("passages")
	requestTranscript(client, client.UploadMedia([]byte("not audio"))).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeAudioUnreadable)
}

func TestAIFailureAfterTheFirstEventIsAnErrorEvent(t *testing.T) {
	t.Parallel()
	server := startServerWithProvider(t, httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, providerDeltaLine+"data: {\"error\":{\"message\":\"cannot read: diary entry\"}}\n\n")
	})))
	result := parseAIStream(t, requestSummary(server.RegisterUser(), "diary entry"))
	require.Equal(t, aiStreamResult{text: "Part", lastEventType: "error", errorCode: api.ErrorCodeAiFailed}, result)
	require.NotContains(t, server.ReadLog(), "diary entry")
}

func TestTranscribeDoesNotFindAnotherUsersRecording(t *testing.T) {
	t.Parallel()
	server := startServerWithProvider(t, sampleai.Start().Server)
	mediaID := server.RegisterUser().UploadMedia([]byte("audio"))
	requestTranscript(server.RegisterUser(), mediaID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAIRateLimitIsPerUser(t *testing.T) {
	t.Parallel()
	server := startServerWithProvider(t, sampleai.Start().Server, testserver.Settings{"AI_REQUESTS_PER_HOUR": "1"})
	client := server.RegisterUser()
	requestSummary(client, "note").RequireStatus(http.StatusOK)
	requestSummary(client, "note").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	requestSummary(server.RegisterUser(), "note").RequireStatus(http.StatusOK)
}

func TestClientCancelStopsTheProviderRequest(t *testing.T) {
	t.Parallel()
	cancellations := make(chan struct{})
	client := startServerWithProvider(t, httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		_, _ = io.WriteString(writer, providerDeltaLine)
		_ = http.NewResponseController(writer).Flush()
		<-request.Context().Done()
		close(cancellations)
	}))).RegisterUser()

	response, err := http.DefaultClient.Do(client.NewRequest(http.MethodPost, "/ai/summarise", api.SummariseRequest{Text: "note"}))
	require.NoError(t, err)
	firstLine, err := bufio.NewReader(response.Body).ReadString('\n')
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())

	require.Equal(t, "event:chunk\n", firstLine)
	select {
	case <-cancellations:
	case <-time.After(testserver.WaitTimeout):
		require.FailNow(t, "timeout while waiting for the provider request to end")
	}
}
