package ai

import (
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// createRecording encodes silence in the format of fileName's extension.
func createRecording(t *testing.T, fileName string, seconds int) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	command := exec.CommandContext(t.Context(), "ffmpeg", "-f", "lavfi", "-i", "anullsrc=r=8000:cl=mono")
	command.Args = append(command.Args, "-t", strconv.Itoa(seconds), path)
	output, err := command.CombinedOutput()
	require.NoError(t, err, "the tests need ffmpeg on PATH: %s", output)
	return path
}

// startTranscriptionProvider answers with the rounded duration of each segment.
func startTranscriptionProvider(t *testing.T) *Service {
	t.Helper()
	return startProvider(t, func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "/inference", request.URL.Path)
		byteCount, err := io.Copy(io.Discard, request.Body)
		assert.NoError(t, err)
		_, _ = fmt.Fprintf(writer, `{"text":" %d\n seconds\n"}`, (byteCount+bytesPerSecond/2)/bytesPerSecond)
	})
}

func transcribeFile(t *testing.T, service *Service, path string) (eventRecorder, error) {
	t.Helper()
	var recorder eventRecorder
	err := service.Transcribe(t.Context(), path, recorder.recordEvent)
	return recorder, err
}

func TestTranscribeDecodesTheFormatsOfRecorders(t *testing.T) {
	t.Parallel()
	for _, fileName := range []string{"a.m4a", "a.aac", "a.webm"} {
		result, err := transcribeFile(t, startTranscriptionProvider(t), createRecording(t, fileName, 2))
		require.NoError(t, err)
		require.Equal(t, "2 seconds", result.text)
	}
}

func TestTranscribeSendsFiveMinuteSegmentsInOrder(t *testing.T) {
	t.Parallel()
	result, err := transcribeFile(t, startTranscriptionProvider(t), createRecording(t, "a.flac", 310))
	require.NoError(t, err)
	require.Equal(t, "300 seconds\n\n10 seconds", result.text)
	require.Subset(t, result.fractions, []float64{0.5, 1})
}

func TestTranscribeAcceptsThirtyMinutes(t *testing.T) {
	t.Parallel()
	_, err := transcribeFile(t, startTranscriptionProvider(t), createRecording(t, "a.flac", 1800))
	require.NoError(t, err)
}

func TestTranscribeRefusesMoreThanThirtyMinutes(t *testing.T) {
	t.Parallel()
	result, err := transcribeFile(t, startTranscriptionProvider(t), createRecording(t, "a.flac", 1803))
	require.ErrorIs(t, err, ErrAudioTooLong)
	require.Empty(t, result.text)
}

func TestTranscribeDoesNotFollowAPlaylist(t *testing.T) {
	t.Parallel()
	playlistPath := filepath.Join(filepath.Dir(createRecording(t, "a.wav", 1)), "playlist")
	require.NoError(t, os.WriteFile(playlistPath, []byte("ffconcat version 1.0\nfile a.wav\n"), 0o600))
	_, err := transcribeFile(t, startTranscriptionProvider(t), playlistPath)
	require.ErrorIs(t, err, ErrAudioUnreadable)
}

func TestTranscribeDeletesItsSegments(t *testing.T) {
	recordingPath, temporaryDirectory := createRecording(t, "a.wav", 1), t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)
	_, err := transcribeFile(t, startTranscriptionProvider(t), recordingPath)
	require.NoError(t, err)
	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	require.Empty(t, entries)
}

func TestOnlyTranscriptionFailsWithoutFFmpeg(t *testing.T) {
	recordingPath := createRecording(t, "a.wav", 1)
	t.Setenv("PATH", t.TempDir())
	service := startChatProvider(t, formatDeltaLine("Summary")).service

	_, transcriptionError := transcribeFile(t, service, recordingPath)
	_, summaryError := summariseText(t, service, "note")

	require.ErrorIs(t, transcriptionError, ErrFFmpegMissing)
	require.NoError(t, summaryError)
}
