package ai

import (
	"context"
	"errors"
	"fmt"
	"io"
	"math"
	"strings"
	"time"

	"github.com/sashabaranov/go-openai"
)

const (
	// chatIdleTimeout counts from the provider's last data event. A comment ping is not one.
	chatIdleTimeout = 30 * time.Second
	// maxOutputBytes stops a model that repeats itself without end.
	maxOutputBytes = 64 << 10
)

// Image is a JPEG or PNG picture.
type Image struct {
	MIME   string
	Base64 string
}

type chatMessage = openai.ChatCompletionMessage

// streamChat emits the model's output as it arrives.
func (s *Service) streamChat(ctx context.Context, request openai.ChatCompletionRequest, emit EmitFunc) error {
	if request.Model == "" {
		return ErrNotConfigured
	}
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	idleTimer := time.AfterFunc(chatIdleTimeout, func() { cancel(ErrTimeout) })
	defer idleTimer.Stop()

	stream, err := s.newChatClient().CreateChatCompletionStream(ctx, request)
	if err != nil {
		return classifyProviderError(ctx, err)
	}
	defer stream.Close()

	for outputBytes := 0; outputBytes <= maxOutputBytes; {
		response, err := stream.Recv()
		if errors.Is(err, io.EOF) && outputBytes > 0 {
			return nil
		}
		if err != nil {
			return classifyProviderError(ctx, err)
		}
		idleTimer.Reset(chatIdleTimeout)
		text, err := getDeltaText(response)
		if err != nil {
			return err
		}
		if text != "" {
			outputBytes += len(text)
			emit(Event{Text: text})
		}
	}
	return fmt.Errorf("%w: the output exceeds %d bytes", ErrFailed, maxOutputBytes)
}

// completeChat returns the whole output. It streams too, so that the idle timeout applies.
func (s *Service) completeChat(ctx context.Context, request openai.ChatCompletionRequest) (string, error) {
	var chunks []string
	err := s.streamChat(ctx, request, func(event Event) { chunks = append(chunks, event.Text) })
	return strings.Join(chunks, ""), err
}

func (s *Service) newChatClient() *openai.Client {
	clientConfig := openai.DefaultConfig(s.settings.APIKey)
	clientConfig.BaseURL = s.settings.BaseURL
	clientConfig.HTTPClient = s.httpClient
	// The default limit ends a stream after about 150 comment pings. chatIdleTimeout bounds the wait.
	clientConfig.EmptyMessagesLimit = math.MaxUint16
	return openai.NewClientWithConfig(clientConfig)
}

// getDeltaText returns an empty string for an event without output, such as reasoning or usage.
func getDeltaText(response openai.ChatCompletionStreamResponse) (string, error) {
	if len(response.Choices) == 0 {
		return "", nil
	}
	choice := response.Choices[0]
	if choice.Delta.Refusal != "" || choice.FinishReason == openai.FinishReasonContentFilter {
		return "", ErrRefused
	}
	if choice.FinishReason == openai.FinishReasonLength {
		return "", fmt.Errorf("%w: the output was cut at the model's token limit", ErrFailed)
	}
	return choice.Delta.Content, nil
}

func newChatRequest(model, instructions string, messages ...chatMessage) openai.ChatCompletionRequest {
	systemMessage := chatMessage{Role: openai.ChatMessageRoleSystem, Content: instructions}
	return openai.ChatCompletionRequest{Model: model, Messages: append([]chatMessage{systemMessage}, messages...)}
}

func newTextMessage(text string) chatMessage {
	return chatMessage{Role: openai.ChatMessageRoleUser, Content: text}
}

func newImageMessage(text string, image Image) chatMessage {
	dataURI := "data:" + image.MIME + ";base64," + image.Base64
	return chatMessage{Role: openai.ChatMessageRoleUser, MultiContent: []openai.ChatMessagePart{
		{Type: openai.ChatMessagePartTypeImageURL, ImageURL: &openai.ChatMessageImageURL{URL: dataURI}},
		{Type: openai.ChatMessagePartTypeText, Text: text},
	}}
}
