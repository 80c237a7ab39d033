package ai

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"github.com/sashabaranov/go-openai"
)

// Errors that a Service method can wrap.
var (
	ErrNotConfigured   = errors.New("the server has no AI provider or model for this request")
	ErrRefused         = errors.New("the AI provider refused the request")
	ErrUnreachable     = errors.New("the AI provider is unreachable")
	ErrTimeout         = errors.New("the AI provider did not respond before the timeout")
	ErrFailed          = errors.New("the AI provider returned an error or an unusable response")
	ErrInputTooLong    = errors.New("question and passages exceed the model's context")
	ErrFFmpegMissing   = errors.New("transcription requires ffmpeg on the server's PATH")
	ErrAudioTooLong    = errors.New("the recording is longer than 30 minutes")
	ErrAudioUnreadable = errors.New("the file has no audio in a supported format")
)

// classifyProviderError wraps the sentinel that describes err. It drops the provider's error body,
// which can quote note text and would reach the log.
func classifyProviderError(ctx context.Context, err error) error {
	if ctx.Err() != nil {
		return context.Cause(ctx)
	}
	if apiError, ok := errors.AsType[*openai.APIError](err); ok && apiError.HTTPStatusCode != 0 {
		return classifyStatus(apiError.HTTPStatusCode)
	}
	if requestError, ok := errors.AsType[*openai.RequestError](err); ok {
		return classifyStatus(requestError.HTTPStatusCode)
	}
	if apiError, ok := errors.AsType[*openai.APIError](err); ok {
		return fmt.Errorf("%w: the stream has an error of type %q", ErrFailed, apiError.Type)
	}
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return fmt.Errorf("%w: %w", ErrUnreachable, urlError.Err)
	}
	return fmt.Errorf("%w: %w", ErrFailed, err)
}

func classifyStatus(status int) error {
	sentinel := ErrFailed
	if status == http.StatusUnauthorized || status == http.StatusForbidden {
		sentinel = ErrRefused
	}
	return fmt.Errorf("%w: HTTP status %d", sentinel, status)
}
