package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"regexp"
	"runtime/debug"
	"slices"
	"strconv"
	"syscall"

	"github.com/gin-gonic/gin"

	"inkfold/server/api"
	"inkfold/server/internal/account"
	"inkfold/server/internal/database"
	"inkfold/server/internal/jobs"
	"inkfold/server/internal/media"
	"inkfold/server/internal/notesync"
	"inkfold/server/internal/ratelimit"
	"inkfold/server/internal/validation"
)

// statusClientClosedRequest marks in the log a request whose client disconnected.
const statusClientClosedRequest = 499

var (
	errRouteNotFound    = errors.New("no route matches the request path")
	errMethodNotAllowed = errors.New("the route does not support the request method")
	errUnreadableBody   = errors.New("the request body is truncated or not in the route's content type")
	errNotWebSocket     = errors.New("the request is not a WebSocket handshake")
)

// errorMapping gives a sentinel error its response. The sentinel's text is the message.
type errorMapping struct {
	sentinel error
	status   int
	code     api.ErrorCode
}

var errorMappings = slices.Concat(aiErrorMappings, []errorMapping{
	{errRouteNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{errMethodNotAllowed, http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed},
	{errUnreadableBody, http.StatusBadRequest, api.ErrorCodeMalformedRequest},
	{errNotWebSocket, http.StatusBadRequest, api.ErrorCodeMalformedRequest},
	{account.ErrEmailTaken, http.StatusConflict, api.ErrorCodeEmailTaken},
	{account.ErrInvalidCredentials, http.StatusUnauthorized, api.ErrorCodeInvalidCredentials},
	{account.ErrInvalidToken, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{account.ErrInvalidResetCode, http.StatusBadRequest, api.ErrorCodeInvalidResetCode},
	{account.ErrSessionNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{notesync.ErrClientOutdated, http.StatusConflict, api.ErrorCodeClientOutdated},
	{notesync.ErrServerOutdated, http.StatusConflict, api.ErrorCodeServerOutdated},
	{notesync.ErrUserDeleted, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{notesync.ErrNoteTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodeNoteTooLarge},
	{notesync.ErrResultsTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
	{media.ErrNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{syscall.ENOSPC, http.StatusInsufficientStorage, api.ErrorCodeStorageFull},
	{ratelimit.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable},
	{jobs.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable},
})

// parameterNamePattern finds the name in the errors of the generated parameter binding.
var parameterNamePattern = regexp.MustCompile(`parameter (\w+)`)

// respondError ends the request with the response that describes err.
func respondError(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	status, body := describeError(err)
	if body.Code == api.ErrorCodeInvalidCredentials && getPrincipal(c).UserID != "" {
		// On an authenticated route, 401 would tell the app to refresh its access token.
		status = http.StatusForbidden
	}
	if body.RetryAfterSeconds != nil {
		c.Header("Retry-After", strconv.Itoa(*body.RetryAfterSeconds))
	}
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	c.Abort()
	respondJSON(c, status, body)
}

// describeError maps err to a status and a body that reveals no internal detail.
func describeError(err error) (int, api.Error) {
	if validationError, ok := errors.AsType[*validation.Error](err); ok {
		return http.StatusBadRequest, describeValidationError(validationError)
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("the request exceeds the limit of %d bytes", sizeError.Limit)
		return http.StatusRequestEntityTooLarge, api.Error{Code: api.ErrorCodePayloadTooLarge, Message: message}
	}
	if limitError, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		return http.StatusTooManyRequests, api.Error{
			Code:              api.ErrorCodeRateLimited,
			Message:           limitError.Error(),
			RetryAfterSeconds: new(int(math.Ceil(limitError.RetryAfter.Seconds()))),
		}
	}
	if generationError, ok := errors.AsType[*notesync.GenerationMismatchError](err); ok {
		return http.StatusConflict, api.Error{
			Code:               api.ErrorCodeDatabaseGenerationMismatch,
			Message:            generationError.Error(),
			DatabaseGeneration: &generationError.CurrentGeneration,
		}
	}
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.sentinel) {
			return mapping.status, api.Error{Code: mapping.code, Message: mapping.sentinel.Error()}
		}
	}
	if database.IsUnavailable(err) {
		return http.StatusServiceUnavailable, api.Error{Code: api.ErrorCodeServiceUnavailable, Message: "the database is unavailable"}
	}
	return http.StatusInternalServerError, api.Error{Code: api.ErrorCodeInternalError, Message: "internal server error"}
}

func describeValidationError(err *validation.Error) api.Error {
	body := api.Error{Code: api.ErrorCodeInvalidField, Message: err.Error()}
	if err.Field != "" {
		body.Field = &err.Field
	}
	if err.IsSyntaxError || err.Field == "" {
		body.Code = api.ErrorCodeMalformedRequest
	}
	return body
}

func respondParameterError(c *gin.Context, err error, _ int) {
	parameterError := &validation.Error{Reason: "parameter is missing or has the wrong type"}
	if match := parameterNamePattern.FindStringSubmatch(err.Error()); match != nil {
		parameterError.Field = match[1]
	}
	respondError(c, parameterError)
}

func respondPanic(c *gin.Context, recovered any) {
	respondError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
