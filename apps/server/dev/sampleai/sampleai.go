// Package sampleai is an OpenAI-compatible provider for development. It runs no model: it streams
// canned text that says so. A prompt that contains "[refuse]" gets a 403, and one that contains
// "[offline]" a dropped connection.
package sampleai

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"time"

	"github.com/sashabaranov/go-openai"

	"inkfold/server/internal/config"
)

const (
	chunkInterval = 25 * time.Millisecond

	sampleSummary = "**Sample summary.** The development server has no AI model, so this text is canned.\n\n" +
		"- A real summary covers the text, checklist, recordings and images\n- Set an AI provider to see one"
	sampleImageAnswer   = "**Sample answer.** The development server received the picture, but has no model to look at it."
	samplePassageAnswer = "**Sample answer.** The development server has no AI model. The closest passage is in this note [1]."
	sampleTags          = "sample tag: other\nideas: ideas"
	sampleTranscript    = "Sample transcript. The development server received the recording, but has no speech model."
)

// Provider is a running stand-in on a loopback port.
type Provider struct {
	*httptest.Server
}

// Start runs a Provider until Close is called.
func Start() *Provider {
	router := http.NewServeMux()
	router.HandleFunc("POST /chat/completions", streamCompletion)
	router.HandleFunc("POST /audio/transcriptions", respondTranscript)
	return &Provider{Server: httptest.NewServer(router)}
}

// Configure returns settings with the provider's URLs and models.
func (p *Provider) Configure(settings config.AI) config.AI {
	settings.BaseURL = p.URL
	settings.TranscriptionURL = p.URL + "/audio/transcriptions"
	settings.TextModel, settings.VisionModel = "sample", "sample"
	return settings
}

func streamCompletion(writer http.ResponseWriter, request *http.Request) {
	body, err := io.ReadAll(request.Body)
	prompt := string(body)
	if err != nil || strings.Contains(prompt, "[offline]") {
		panic(http.ErrAbortHandler)
	}
	if strings.Contains(prompt, "[refuse]") {
		http.Error(writer, `{"error":{"message":"sample refusal"}}`, http.StatusForbidden)
		return
	}
	writer.Header().Set("Content-Type", "text/event-stream")
	for word := range strings.SplitAfterSeq(selectSampleText(prompt), " ") {
		if err := writeChunk(writer, word); err != nil {
			return
		}
		time.Sleep(chunkInterval)
	}
}

func selectSampleText(prompt string) string {
	switch {
	case strings.Contains(prompt, `"image_url"`):
		return sampleImageAnswer
	case strings.Contains(prompt, "numbered passages"):
		return samplePassageAnswer
	case strings.Contains(prompt, "topic tags"):
		return sampleTags
	default:
		return sampleSummary
	}
}

func writeChunk(writer http.ResponseWriter, text string) error {
	choice := openai.ChatCompletionStreamChoice{Delta: openai.ChatCompletionStreamChoiceDelta{Content: text}}
	data, err := json.Marshal(openai.ChatCompletionStreamResponse{Choices: []openai.ChatCompletionStreamChoice{choice}})
	if err != nil {
		return err
	}
	if _, err := fmt.Fprintf(writer, "data: %s\n\n", data); err != nil {
		return err
	}
	return http.NewResponseController(writer).Flush()
}

func respondTranscript(writer http.ResponseWriter, request *http.Request) {
	_, err := io.Copy(io.Discard, request.Body)
	if err == nil {
		err = json.NewEncoder(writer).Encode(openai.AudioResponse{Text: sampleTranscript})
	}
	if err != nil {
		panic(http.ErrAbortHandler)
	}
}
