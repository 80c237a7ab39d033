// Package ai summarises, answers, transcribes and tags through an OpenAI-compatible provider.
package ai

import (
	"net/http"
	"time"

	"inkfold/server/internal/config"
)

const (
	// reservedTokens is the part of the model's context that is left for instructions and output.
	reservedTokens = 1024
	// bytesPerToken is low enough for scripts and numbers that need more tokens than English prose.
	bytesPerToken = 2
	// progressInterval keeps a stream well inside the app's idle timeout of 30 seconds.
	progressInterval = 10 * time.Second
)

// Event is a chunk of output or, if Text is empty, a progress report.
type Event struct {
	Text string
	// Fraction is the completed part of the work, from 0 to 1.
	Fraction float64
}

// EmitFunc receives the events of one request, in order.
type EmitFunc func(Event)

// Service calls the provider that the operator configured.
type Service struct {
	settings   config.AI
	httpClient *http.Client
}

// NewService returns a Service. Its methods return ErrNotConfigured for a feature that is off.
func NewService(settings config.AI) *Service {
	return &Service{settings: settings, httpClient: &http.Client{}}
}

func (s *Service) getMaxInputBytes() int {
	return (s.settings.ContextTokens - reservedTokens) * bytesPerToken
}
