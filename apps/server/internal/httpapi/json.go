package httpapi

import (
	"bytes"
	"errors"
	"reflect"

	"github.com/gin-gonic/gin"
	"github.com/go-json-experiment/json"

	"inkfold/server/internal/validation"
)

const (
	jsonContentType = "application/json; charset=utf-8"
	// maxPreallocatedBytes bounds the memory that a Content-Length header reserves before the body arrives.
	maxPreallocatedBytes = 1 << 20
)

// bindJSON decodes the body into target, a pointer to a generated type, after validating it against
// the schema with that type's name. On failure it responds with the error and returns false.
func (h *handlers) bindJSON(c *gin.Context, target any) bool {
	body, err := readBody(c)
	if err == nil {
		_, err = h.validator.ParseJSON(reflect.TypeOf(target).Elem().Name(), body)
	}
	if err == nil {
		err = validation.Unmarshal(body, target)
	}
	if err != nil {
		respondError(c, err)
	}
	return err == nil
}

func readBody(c *gin.Context) ([]byte, error) {
	var body bytes.Buffer
	body.Grow(int(min(c.Request.ContentLength, maxPreallocatedBytes)) + bytes.MinRead)
	if _, err := body.ReadFrom(c.Request.Body); err != nil {
		return nil, errors.Join(errUnreadableBody, err)
	}
	return body.Bytes(), nil
}

// respondJSON differs from gin.Context.JSON in that it encodes a nil slice as [].
func respondJSON(c *gin.Context, status int, body any) {
	data, err := json.Marshal(body)
	if err != nil {
		respondError(c, err)
		return
	}
	c.Data(status, jsonContentType, data)
}

// respondEmpty responds with err, or with status and no body if err is nil.
func respondEmpty(c *gin.Context, status int, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.Status(status)
}
