package ai

import (
	"io"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// delayedTransport answers in memory, because the fake clock of synctest does not advance while a
// goroutine waits on a socket. It waits for delay before each of bodyParts.
type delayedTransport struct {
	delay     time.Duration
	bodyParts []string
}

func (d delayedTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	reader, writer := io.Pipe()
	go func() {
		for _, part := range d.bodyParts {
			select {
			case <-time.After(d.delay):
				_, _ = io.WriteString(writer, part)
			case <-request.Context().Done():
			}
		}
		writer.CloseWithError(request.Context().Err())
	}()
	return &http.Response{StatusCode: http.StatusOK, Body: reader}, nil
}

func newDelayedService(delay time.Duration, bodyParts ...string) *Service {
	service := newTestService("http://provider.invalid")
	service.httpClient = &http.Client{Transport: delayedTransport{delay: delay, bodyParts: bodyParts}}
	return service
}

func TestChatTimeoutCountsFromTheLastEvent(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		service := newDelayedService(29*time.Second, formatDeltaLine("a"), formatDeltaLine("b"), formatDeltaLine("c"))
		result, err := summariseText(t, service, "note")
		require.NoError(t, err)
		require.Equal(t, "abc", result.text)
	})
}

func TestChatTimesOutIfOnlyPingsArrive(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		_, err := summariseText(t, newDelayedService(16*time.Second, ": ping\n\n", formatDeltaLine("late")), "note")
		require.ErrorIs(t, err, ErrTimeout)
	})
}

func TestTranscribeReportsProgressEveryTenSeconds(t *testing.T) {
	t.Parallel()
	recordingPath := createRecording(t, "a.wav", 1)
	synctest.Test(t, func(t *testing.T) {
		result, err := transcribeFile(t, newDelayedService(45*time.Second, `{"text":"Hello"}`), recordingPath)
		require.NoError(t, err)
		require.Equal(t, []float64{0, 0, 0, 0, 1}, result.fractions)
	})
}

func TestTranscribeTimesOutAtTheSegmentDeadline(t *testing.T) {
	t.Parallel()
	recordingPath := createRecording(t, "a.wav", 1)
	synctest.Test(t, func(t *testing.T) {
		_, err := transcribeFile(t, newDelayedService(segmentTimeout+time.Second, `{"text":"late"}`), recordingPath)
		require.ErrorIs(t, err, ErrTimeout)
	})
}
