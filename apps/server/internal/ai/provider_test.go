package ai

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/sashabaranov/go-openai"
	"github.com/stretchr/testify/assert"

	"inkfold/server/internal/config"
)

const doneLine = "data: [DONE]\n\n"

// eventRecorder keeps what a Service method emits.
type eventRecorder struct {
	text      string
	fractions []float64
}

func (r *eventRecorder) recordEvent(event Event) {
	r.text += event.Text
	if event.Text == "" {
		r.fractions = append(r.fractions, event.Fraction)
	}
}

// chatProvider is a local server that answers every chat request with one body.
type chatProvider struct {
	service  *Service
	mutex    sync.Mutex
	requests []openai.ChatCompletionRequest
}

func startChatProvider(t *testing.T, bodyParts ...string) *chatProvider {
	t.Helper()
	provider := &chatProvider{}
	provider.service = startProvider(t, func(writer http.ResponseWriter, request *http.Request) {
		var chatRequest openai.ChatCompletionRequest
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&chatRequest))
		provider.mutex.Lock()
		defer provider.mutex.Unlock()
		provider.requests = append(provider.requests, chatRequest)
		_, _ = io.WriteString(writer, strings.Join(bodyParts, ""))
	})
	return provider
}

func (p *chatProvider) getRequests() []openai.ChatCompletionRequest {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.requests
}

func startProvider(t *testing.T, handler http.HandlerFunc) *Service {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	service := newTestService(server.URL)
	service.httpClient = server.Client()
	return service
}

func newTestService(providerURL string) *Service {
	return NewService(config.AI{
		BaseURL:          providerURL + "/v1",
		TextModel:        "text-model",
		VisionModel:      "vision-model",
		ContextTokens:    4096,
		TranscriptionURL: providerURL + "/inference",
	})
}

func formatDeltaLine(text string) string {
	return fmt.Sprintf("data: {\"choices\":[{\"delta\":{\"content\":%q}}]}\n\n", text)
}

func summariseText(t *testing.T, service *Service, text string, images ...Image) (eventRecorder, error) {
	t.Helper()
	var recorder eventRecorder
	err := service.Summarise(t.Context(), text, images, recorder.recordEvent)
	return recorder, err
}
