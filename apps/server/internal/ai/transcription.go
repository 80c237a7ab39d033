package ai

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/sashabaranov/go-openai"
)

// segmentTimeout lets a provider that is a little slower than real time finish a segment.
const segmentTimeout = 8 * time.Minute

// Transcribe streams the transcript of the recording at audioPath, one paragraph per segment.
func (s *Service) Transcribe(ctx context.Context, audioPath string, emit EmitFunc) (err error) {
	client, err := s.newTranscriptionClient()
	if err != nil {
		return err
	}
	emit, stopHeartbeat := startHeartbeat(emit)
	defer stopHeartbeat()

	segmentDirectory, err := os.MkdirTemp("", "inkfold-audio-")
	if err != nil {
		return fmt.Errorf("create the segment directory: %w", err)
	}
	defer func() { err = errors.Join(err, os.RemoveAll(segmentDirectory)) }()
	segmentPaths, err := splitAudio(ctx, audioPath, segmentDirectory)
	if err != nil {
		return err
	}

	separator := ""
	for index, segmentPath := range segmentPaths {
		text, err := s.transcribeSegment(ctx, client, segmentPath)
		if err != nil {
			return fmt.Errorf("transcribe segment %d of %d: %w", index+1, len(segmentPaths), err)
		}
		if text != "" {
			emit(Event{Text: separator + text})
			separator = "\n\n"
		}
		emit(Event{Fraction: float64(index+1) / float64(len(segmentPaths))})
	}
	return nil
}

func (s *Service) transcribeSegment(ctx context.Context, client *openai.Client, segmentPath string) (string, error) {
	ctx, cancel := context.WithTimeoutCause(ctx, segmentTimeout, ErrTimeout)
	defer cancel()
	response, err := client.CreateTranscription(ctx, openai.AudioRequest{
		Model:    s.settings.TranscriptionModel,
		FilePath: segmentPath,
		Format:   openai.AudioResponseFormatJSON,
	})
	if err != nil {
		return "", classifyProviderError(ctx, err)
	}
	// whisper.cpp breaks lines in the middle of sentences.
	return strings.Join(strings.Fields(response.Text), " "), nil
}

func (s *Service) newTranscriptionClient() (*openai.Client, error) {
	if s.settings.TranscriptionURL == "" {
		return nil, ErrNotConfigured
	}
	endpoint, err := url.Parse(s.settings.TranscriptionURL)
	if err != nil {
		return nil, fmt.Errorf("parse AI_TRANSCRIPTION_URL: %w", err)
	}
	clientConfig := openai.DefaultConfig(s.settings.TranscriptionAPIKey)
	clientConfig.BaseURL = s.settings.TranscriptionURL
	clientConfig.HTTPClient = endpointClient{httpClient: s.httpClient, endpoint: endpoint}
	return openai.NewClientWithConfig(clientConfig), nil
}

// endpointClient sends every request to one URL. The library always appends /audio/transcriptions,
// while whisper.cpp serves the same API at /inference.
type endpointClient struct {
	httpClient *http.Client
	endpoint   *url.URL
}

func (c endpointClient) Do(request *http.Request) (*http.Response, error) {
	request.URL = c.endpoint
	return c.httpClient.Do(request)
}
