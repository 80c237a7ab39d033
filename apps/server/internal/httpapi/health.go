package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"inkfold/server/api"
	"inkfold/server/internal/notesync"
)

const readinessTimeout = 2 * time.Second

func (h *handlers) GetServerInfo(c *gin.Context) {
	respondJSON(c, http.StatusOK, api.ServerInfo{Service: api.ServerInfoServiceInkfold, SchemaVersion: notesync.SchemaVersion})
}

func (h *handlers) GetLiveness(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

func (h *handlers) GetReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		respondError(c, err)
		return
	}
	respondJSON(c, http.StatusOK, api.Readiness{IsRedisReachable: h.Redis.Ping(ctx).Err() == nil})
}
