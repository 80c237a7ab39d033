package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"inkfold/server/api"
	"inkfold/server/internal/account"
)

func (h *handlers) Register(c *gin.Context) {
	var request api.SignUpRequest
	if h.bindJSON(c, &request) {
		h.grantSession(c, http.StatusCreated, api.SignInRequest(request), h.Accounts.Register)
	}
}

func (h *handlers) Login(c *gin.Context) {
	var request api.SignInRequest
	if h.bindJSON(c, &request) {
		h.grantSession(c, http.StatusOK, request, h.Accounts.Login)
	}
}

func (h *handlers) RefreshAccessToken(c *gin.Context) {
	var request api.RefreshTokenRequest
	if !h.bindJSON(c, &request) {
		return
	}
	accessToken, err := h.Accounts.RefreshAccessToken(c.Request.Context(), request.RefreshToken)
	if err != nil {
		respondError(c, err)
		return
	}
	respondJSON(c, http.StatusOK, api.RefreshResponse{AccessToken: accessToken})
}

func (h *handlers) Logout(c *gin.Context) {
	var request api.RefreshTokenRequest
	if h.bindJSON(c, &request) {
		respondEmpty(c, http.StatusNoContent, h.Accounts.Logout(c.Request.Context(), request.RefreshToken))
	}
}

func (h *handlers) RequestPasswordReset(c *gin.Context) {
	var request api.PasswordResetRequest
	if !h.bindJSON(c, &request) {
		return
	}
	email, err := h.consumeEmailAttempt(c, h.getResetLimit("reset-request"), request.Email)
	if err != nil {
		respondError(c, err)
		return
	}
	respondEmpty(c, http.StatusAccepted, h.Jobs.EnqueueResetCode(c.Request.Context(), email))
}

func (h *handlers) ConfirmPasswordReset(c *gin.Context) {
	var request api.PasswordResetConfirmation
	if !h.bindJSON(c, &request) {
		return
	}
	email, err := h.consumeEmailAttempt(c, h.getResetLimit("reset-confirm"), request.Email)
	if err != nil {
		respondError(c, err)
		return
	}
	ctx := c.Request.Context()
	if err := h.Accounts.ResetPassword(ctx, email, request.Code, request.NewPassword); err != nil {
		respondError(c, err)
		return
	}
	// The wrong passwords that led to the reset must not block the sign-in that follows it.
	if err := h.Limiter.ResetAttempts(ctx, h.getPasswordLimit(), email); err != nil {
		_ = c.Error(err)
	}
	c.Status(http.StatusNoContent)
}

// grantSession responds with the session that createSession grants for request.
func (h *handlers) grantSession(
	c *gin.Context,
	status int,
	request api.SignInRequest,
	createSession func(ctx context.Context, email, password string, device account.Device) (account.Grant, error),
) {
	ctx := c.Request.Context()
	email, err := h.consumeEmailAttempt(c, h.getPasswordLimit(), request.Email)
	if err != nil {
		respondError(c, err)
		return
	}
	generation, err := h.Notes.GetDatabaseGeneration(ctx)
	if err != nil {
		respondError(c, err)
		return
	}
	device := account.Device{ID: request.Device.ID, Name: request.Device.Name, Platform: string(request.Device.Platform)}
	grant, err := createSession(ctx, email, request.Password, device)
	if err != nil {
		respondError(c, err)
		return
	}
	respondJSON(c, status, api.SessionGrant{
		UserID:             grant.UserID,
		Email:              email,
		SessionID:          grant.SessionID,
		AccessToken:        grant.AccessToken,
		RefreshToken:       grant.RefreshToken,
		DatabaseGeneration: generation,
	})
}
