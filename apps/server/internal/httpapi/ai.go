package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"inkfold/server/api"
)

var errAINotConfigured = errors.New("the server has no AI provider")

var aiErrorMappings = []errorMapping{
	{errAINotConfigured, http.StatusNotImplemented, api.ErrorCodeAiNotConfigured},
}

func (h *handlers) SummariseNote(c *gin.Context)   { respondError(c, errAINotConfigured) }
func (h *handlers) AnswerQuestion(c *gin.Context)  { respondError(c, errAINotConfigured) }
func (h *handlers) TranscribeAudio(c *gin.Context) { respondError(c, errAINotConfigured) }
func (h *handlers) SuggestTags(c *gin.Context)     { respondError(c, errAINotConfigured) }
