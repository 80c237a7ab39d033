package ai

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestChatReadsTheStreamVariantsOfProviders(t *testing.T) {
	t.Parallel()
	output := formatDeltaLine("Short ") + formatDeltaLine("summary")
	for name, body := range map[string]string{
		"plain":           output + doneLine,
		"no done line":    output,
		"CRLF line ends":  strings.ReplaceAll(output+doneLine, "\n", "\r\n"),
		"empty choices":   "data: {\"choices\":[]}\n\n" + output,
		"empty delta":     output + "data: {\"choices\":[{\"delta\":{},\"finish_reason\":\"stop\"}]}\n\n",
		"reasoning field": "data: {\"choices\":[{\"delta\":{\"content\":null,\"reasoning_content\":\"Hm\",\"reasoning\":\"Hm\"}}]}\n\n" + output,
		"comment pings":   strings.Repeat(": ping\n\n", 500) + output,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			result, err := summariseText(t, startChatProvider(t, body).service, "note")
			require.NoError(t, err)
			require.Equal(t, "Short summary", result.text)
		})
	}
}

func TestChatReportsAFailureAfterStatus200(t *testing.T) {
	t.Parallel()
	errorLine := "data: {\"error\":{\"message\":\"out of memory\",\"code\":500}}\n\n"
	for name, testCase := range map[string]struct {
		body     string
		expected error
	}{
		"error object":            {formatDeltaLine("Part") + errorLine, ErrFailed},
		"error object after ping": {formatDeltaLine("Part") + ": ping\n\n" + errorLine, ErrFailed},
		"error string":            {formatDeltaLine("Part") + "data: {\"error\":\"failed\"}\n\n", ErrFailed},
		"no output":               {doneLine, ErrFailed},
		"HTML page":               {"<html></html>", ErrFailed},
		"unbounded output":        {strings.Repeat(formatDeltaLine(strings.Repeat("a", 1000)), 100), ErrFailed},
		"token limit":             {formatDeltaLine("Part") + "data: {\"choices\":[{\"finish_reason\":\"length\"}]}\n\n", ErrFailed},
		"content filter":          {"data: {\"choices\":[{\"finish_reason\":\"content_filter\"}]}\n\n", ErrRefused},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := summariseText(t, startChatProvider(t, testCase.body).service, "note")
			require.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestChatClassifiesAnErrorStatusAndDropsItsBody(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		status   int
		body     string
		expected error
	}{
		{http.StatusUnauthorized, `{"error":{"message":"secret"}}`, ErrRefused},
		{http.StatusForbidden, `{"error":"secret"}`, ErrRefused},
		{http.StatusBadRequest, `{"object":"error","message":"secret"}`, ErrFailed},
		{http.StatusBadGateway, `<html>secret</html>`, ErrFailed},
	} {
		service := startProvider(t, func(writer http.ResponseWriter, _ *http.Request) {
			http.Error(writer, testCase.body, testCase.status)
		})
		_, err := summariseText(t, service, "secret")
		require.ErrorIs(t, err, testCase.expected)
		require.NotContains(t, err.Error(), "secret")
	}
}

func TestChatReportsADroppedConnectionAsUnreachable(t *testing.T) {
	t.Parallel()
	service := startProvider(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })
	_, err := summariseText(t, service, "note")
	require.ErrorIs(t, err, ErrUnreachable)
}

func TestChatSendsTheAPIKeyToTheCompletionsPath(t *testing.T) {
	t.Parallel()
	requests := make(chan string, 1)
	service := startProvider(t, func(writer http.ResponseWriter, request *http.Request) {
		requests <- request.URL.Path + " " + request.Header.Get("Authorization")
		_, _ = io.WriteString(writer, formatDeltaLine("Summary"))
	})
	service.settings.APIKey = "key"
	_, err := summariseText(t, service, "note")
	require.NoError(t, err)
	require.Equal(t, "/v1/chat/completions Bearer key", <-requests)
}
