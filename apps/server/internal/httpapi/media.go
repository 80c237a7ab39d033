package httpapi

import (
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"inkfold/server/api"
	"inkfold/server/internal/media"
	"inkfold/server/internal/validation"
)

func (h *handlers) UploadMedia(c *gin.Context, attachmentID api.ID) {
	if err := h.validator.ValidateField("Id", "attachmentId", attachmentID); err != nil {
		respondError(c, err)
		return
	}
	form, err := c.MultipartForm()
	if err != nil {
		// A path error comes from the temporary file, not from the client's input.
		if _, isFileError := errors.AsType[*fs.PathError](err); !isFileError {
			err = errors.Join(errUnreadableBody, err)
		}
		respondError(c, err)
		return
	}
	respondEmpty(c, http.StatusNoContent, errors.Join(h.saveFormFile(c, attachmentID), form.RemoveAll()))
}

func (h *handlers) DownloadMedia(c *gin.Context, attachmentID api.ID) {
	if err := h.validator.ValidateField("Id", "attachmentId", attachmentID); err != nil {
		respondError(c, err)
		return
	}
	file, err := h.Media.OpenFile(getPrincipal(c).UserID, attachmentID)
	if err != nil {
		respondError(c, err)
		return
	}
	defer file.Close()
	// The uploader's content type is never echoed, so a browser cannot render or execute the file.
	c.Header("Content-Type", "application/octet-stream")
	c.Header("Content-Disposition", "attachment")
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, file)
}

func (h *handlers) saveFormFile(c *gin.Context, mediaID string) error {
	fileHeader, err := c.FormFile("file")
	if errors.Is(err, http.ErrMissingFile) {
		return &validation.Error{Field: "file", Reason: "the form has no part with this name and a filename"}
	}
	if err != nil {
		return fmt.Errorf("find uploaded file: %w", err)
	}
	if fileHeader.Size > media.MaxFileBytes {
		return &http.MaxBytesError{Limit: media.MaxFileBytes}
	}
	file, err := fileHeader.Open()
	if err != nil {
		return fmt.Errorf("open uploaded file: %w", err)
	}
	defer file.Close()
	return h.Media.SaveFile(c.Request.Context(), getPrincipal(c).UserID, mediaID, file)
}
