package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"inkfold/server/api"
	"inkfold/server/internal/ai"
	"inkfold/server/internal/ratelimit"
	"inkfold/server/internal/validation"
)

var aiErrorMappings = []errorMapping{
	{ai.ErrNotConfigured, http.StatusNotImplemented, api.ErrorCodeAiNotConfigured},
	{ai.ErrFFmpegMissing, http.StatusNotImplemented, api.ErrorCodeFfmpegMissing},
	{ai.ErrRefused, http.StatusForbidden, api.ErrorCodeAiRefused},
	{ai.ErrUnreachable, http.StatusBadGateway, api.ErrorCodeAiUnreachable},
	{ai.ErrFailed, http.StatusBadGateway, api.ErrorCodeAiFailed},
	{ai.ErrTimeout, http.StatusGatewayTimeout, api.ErrorCodeAiTimeout},
	{ai.ErrInputTooLong, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
	{ai.ErrAudioTooLong, http.StatusUnprocessableEntity, api.ErrorCodeAudioTooLong},
	{ai.ErrAudioUnreadable, http.StatusUnprocessableEntity, api.ErrorCodeAudioUnreadable},
}

func (h *handlers) SummariseNote(c *gin.Context) {
	var request api.SummariseRequest
	if !h.bindAIRequest(c, &request) {
		return
	}
	if request.Text == "" && len(request.Images) == 0 {
		respondError(c, &validation.Error{Field: "text", Reason: "must not be empty if images is empty"})
		return
	}
	images := make([]ai.Image, len(request.Images))
	for index, image := range request.Images {
		images[index] = toAIImage(image)
	}
	respondEventStream(c, func(emit ai.EmitFunc) error {
		return h.AI.Summarise(c.Request.Context(), request.Text, images, emit)
	})
}

func (h *handlers) AnswerQuestion(c *gin.Context) {
	var request api.AskRequest
	if !h.bindAIRequest(c, &request) {
		return
	}
	if request.Image == nil && len(request.Passages) == 0 {
		respondError(c, &validation.Error{Field: "passages", Reason: "must not be empty if image is absent"})
		return
	}
	question := ai.Question{Text: request.Question, Passages: request.Passages}
	if request.Image != nil {
		question.Image = new(toAIImage(*request.Image))
	}
	for _, turn := range request.History {
		question.History = append(question.History, ai.Turn{Question: turn.Question, Answer: turn.Answer})
	}
	respondEventStream(c, func(emit ai.EmitFunc) error {
		return h.AI.AnswerQuestion(c.Request.Context(), question, emit)
	})
}

func (h *handlers) TranscribeAudio(c *gin.Context) {
	var request api.TranscribeRequest
	if !h.bindAIRequest(c, &request) {
		return
	}
	file, err := h.Media.OpenFile(getPrincipal(c).UserID, request.AttachmentID)
	if err != nil {
		respondError(c, err)
		return
	}
	defer file.Close()
	respondEventStream(c, func(emit ai.EmitFunc) error {
		return h.AI.Transcribe(c.Request.Context(), file.Name(), emit)
	})
}

func (h *handlers) SuggestTags(c *gin.Context) {
	var request api.TagsRequest
	if !h.bindAIRequest(c, &request) {
		return
	}
	tags, err := h.AI.SuggestTags(c.Request.Context(), request.Text, request.ExistingTags)
	if err != nil {
		respondError(c, err)
		return
	}
	var response api.TagsResponse
	for _, tag := range tags {
		response.Tags = append(response.Tags, api.TagSuggestion{Name: tag.Name, Category: tag.Category})
	}
	respondJSON(c, http.StatusOK, response)
}

// bindAIRequest counts the request against the user's limit before it reads the body, which can be
// large. On failure it responds with the error and returns false.
func (h *handlers) bindAIRequest(c *gin.Context, target any) bool {
	limit := ratelimit.Limit{Name: "ai", Count: h.Config.AI.RequestsPerHour, Period: time.Hour}
	if err := h.Limiter.ConsumeAttempt(c.Request.Context(), limit, getPrincipal(c).UserID); err != nil {
		respondError(c, err)
		return false
	}
	return h.bindJSON(c, target)
}

func toAIImage(image api.AiImage) ai.Image {
	return ai.Image{MIME: string(image.Mime), Base64: image.Base64}
}
