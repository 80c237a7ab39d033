package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"inkfold/server/api"
	"inkfold/server/internal/ai"
)

// respondEventStream sends the events of run as server-sent events, and ends with done or error.
// A failure before the first event is an HTTP error.
func respondEventStream(c *gin.Context, run func(emit ai.EmitFunc) error) {
	// Without this header, nginx holds the events until its buffer is full.
	c.Header("X-Accel-Buffering", "no")
	err := run(func(event ai.Event) {
		if event.Text == "" {
			writeEvent(c, api.AiProgressEventTypeProgress, api.AiProgressEvent{Type: api.AiProgressEventTypeProgress, Fraction: event.Fraction})
			return
		}
		writeEvent(c, api.AiChunkEventTypeChunk, api.AiChunkEvent{Type: api.AiChunkEventTypeChunk, Text: event.Text})
	})
	switch {
	case err == nil:
		writeEvent(c, api.AiDoneEventTypeDone, api.AiDoneEvent{Type: api.AiDoneEventTypeDone})
	case !c.Writer.Written():
		respondError(c, err)
	case c.Request.Context().Err() == nil:
		status, body := describeError(err)
		if status >= http.StatusInternalServerError {
			_ = c.Error(err)
		}
		writeEvent(c, api.AiErrorEventTypeError, api.AiErrorEvent{Type: api.AiErrorEventTypeError, Error: body})
	}
}

func writeEvent[Name ~string](c *gin.Context, name Name, event any) {
	c.SSEvent(string(name), event)
	c.Writer.Flush()
}
