package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"inkfold/server/api"
)

func (h *handlers) ChangePassword(c *gin.Context) {
	var request api.PasswordChange
	if !h.bindJSON(c, &request) || !h.consumePasswordAttempt(c) {
		return
	}
	err := h.Accounts.ChangePassword(c.Request.Context(), getPrincipal(c), request.CurrentPassword, request.NewPassword)
	respondEmpty(c, http.StatusNoContent, err)
}

func (h *handlers) DeleteAccount(c *gin.Context) {
	var request api.AccountDeletion
	if !h.bindJSON(c, &request) || !h.consumePasswordAttempt(c) {
		return
	}
	respondEmpty(c, http.StatusNoContent, h.Accounts.DeleteAccount(c.Request.Context(), getPrincipal(c).UserID, request.Password))
}

func (h *handlers) ListSessions(c *gin.Context) {
	principal := getPrincipal(c)
	sessions, err := h.Accounts.ListSessions(c.Request.Context(), principal.UserID)
	if err != nil {
		respondError(c, err)
		return
	}
	var response api.SessionList
	for _, session := range sessions {
		response.Sessions = append(response.Sessions, api.Session{
			ID:           session.ID,
			Device:       api.Device{ID: session.Device.ID, Name: session.Device.Name, Platform: api.Platform(session.Device.Platform)},
			CreatedAt:    session.CreatedAt.UnixMilli(),
			LastActiveAt: session.LastActiveAt.UnixMilli(),
			IsCurrent:    session.ID == principal.SessionID,
		})
	}
	respondJSON(c, http.StatusOK, response)
}

func (h *handlers) DeleteSession(c *gin.Context, sessionID api.ID) {
	if err := h.validator.ValidateField("Id", "sessionId", sessionID); err != nil {
		respondError(c, err)
		return
	}
	respondEmpty(c, http.StatusNoContent, h.Accounts.DeleteSession(c.Request.Context(), getPrincipal(c).UserID, sessionID))
}
