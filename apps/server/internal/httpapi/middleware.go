package httpapi

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"inkfold/server/internal/account"
	"inkfold/server/internal/media"
)

const (
	principalKey = "principal"
	// multipartOverheadBytes allows for the boundaries and part headers around a file.
	multipartOverheadBytes = 64 << 10
)

// newAuthenticator requires an access token on every route that contract does not declare public.
func (h *handlers) newAuthenticator(contract *openapi3.T) gin.HandlerFunc {
	isPublic := map[string]bool{}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			isPublic[method+path] = operation.Security != nil && len(*operation.Security) == 0
		}
	}
	return func(c *gin.Context) {
		if isPublic[c.Request.Method+c.FullPath()] {
			return
		}
		accessToken := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		principal, err := h.Accounts.Authenticate(c.Request.Context(), accessToken)
		if errors.Is(err, account.ErrTokenExpired) {
			// Leaving a large body unread resets the connection. A client that reads only after sending
			// would see a network error instead of the 401, and never refresh its token.
			_, _ = io.Copy(io.Discard, c.Request.Body)
		}
		if err != nil {
			respondError(c, err)
			return
		}
		c.Set(principalKey, principal)
	}
}

// getPrincipal returns the authenticated caller, or the zero value on a public route.
func getPrincipal(c *gin.Context) account.Principal {
	value, _ := c.Get(principalKey)
	principal, _ := value.(account.Principal)
	return principal
}

// logRequest logs the route template and never a URL, header or body, which can hold secrets.
func (h *handlers) logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Duration("duration", time.Since(startTime)),
	}
	if userID := getPrincipal(c).UserID; userID != "" {
		attributes = append(attributes, slog.String("user_id", userID))
	}
	level := slog.LevelInfo
	if serverError := c.Errors.Last(); serverError != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", serverError.Error()))
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Content-Security-Policy", "default-src 'none'; sandbox")
	c.Header("X-Content-Type-Options", "nosniff")
}

// limitRequest bounds the body size and the duration of a request.
func limitRequest(c *gin.Context) {
	if c.FullPath() == "/sync/live" {
		// A WebSocket has a size limit and a deadline per message instead.
		return
	}
	maxBodyBytes, timeout := getRequestLimits(c.FullPath())
	if c.Request.ContentLength > maxBodyBytes {
		respondError(c, &http.MaxBytesError{Limit: maxBodyBytes})
		return
	}
	// The connection outlasts the context, which leaves time to report the timeout.
	deadline := time.Now().Add(timeout + time.Second)
	controller := http.NewResponseController(c.Writer)
	if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
		respondError(c, err)
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	c.Next()
}

// getRequestLimits allows enough time for the largest body on a slow mobile connection.
func getRequestLimits(route string) (maxBodyBytes int64, timeout time.Duration) {
	switch {
	case strings.HasPrefix(route, "/sync/"):
		return 8 << 20, 5 * time.Minute
	case strings.HasPrefix(route, "/media/"):
		return media.MaxFileBytes + multipartOverheadBytes, time.Hour
	case strings.HasPrefix(route, "/ai/"):
		return 32 << 20, time.Hour
	default:
		return 16 << 10, 30 * time.Second
	}
}

// shouldCompress selects pull pages, the only responses that are large, textual and not streamed.
func shouldCompress(c *gin.Context) bool {
	return c.FullPath() == "/sync/pull" && strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
}
