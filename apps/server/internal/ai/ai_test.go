package ai

import (
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func TestSummariseSendsAllOfALongNoteInChunksThatFit(t *testing.T) {
	t.Parallel()
	provider := startChatProvider(t, formatDeltaLine("digest"))
	text := strings.Repeat("A sentence about cells. ", 1000) + strings.Repeat("細胞", 5000)

	result, err := summariseText(t, provider.service, text)

	require.NoError(t, err)
	requests := provider.getRequests()
	var chunks []string
	for _, request := range requests[:len(requests)-1] {
		chunks = append(chunks, request.Messages[1].Content)
		require.LessOrEqual(t, len(request.Messages[1].Content), provider.service.getMaxInputBytes())
	}
	require.Equal(t, text, strings.Join(chunks, ""))
	require.Equal(t, "digest", result.text)
	require.True(t, slices.IsSorted(result.fractions))
	require.Less(t, slices.Max(result.fractions), 1.0)
}

func TestSummariseFailsIfDigestsDoNotShortenTheText(t *testing.T) {
	t.Parallel()
	provider := startChatProvider(t, formatDeltaLine(strings.Repeat("a", 7000)))
	_, err := summariseText(t, provider.service, strings.Repeat("b", 7000))
	require.ErrorIs(t, err, ErrFailed)
}

func TestSummariseIncludesADescriptionOfEachImage(t *testing.T) {
	t.Parallel()
	provider := startChatProvider(t, formatDeltaLine("A chart"))

	_, err := summariseText(t, provider.service, "note", Image{MIME: "image/png", Base64: "AAAA"}, Image{MIME: "image/jpeg", Base64: "BBBB"})

	require.NoError(t, err)
	requests := provider.getRequests()
	require.Equal(t, "vision-model", requests[1].Model)
	require.Equal(t, "data:image/jpeg;base64,BBBB", requests[1].Messages[1].MultiContent[0].ImageURL.URL)
	require.Equal(t, "note\n\nImage 1: A chart\n\nImage 2: A chart", requests[2].Messages[1].Content)
}

func TestAnImageRequiresAVisionModel(t *testing.T) {
	t.Parallel()
	provider := startChatProvider(t, formatDeltaLine("unused"))
	provider.service.settings.VisionModel = ""
	_, err := summariseText(t, provider.service, "note", Image{MIME: "image/png", Base64: "AAAA"})
	require.ErrorIs(t, err, ErrNotConfigured)
	require.Empty(t, provider.getRequests())
}

func TestSplitIntoChunksKeepsCharactersWhole(t *testing.T) {
	t.Parallel()
	for _, chunk := range splitIntoChunks(strings.Repeat("a😀é", 100), 10) {
		require.True(t, utf8.ValidString(chunk))
	}
}

func TestAnswerNumbersPassagesAndKeepsTheLatestTurnsThatFit(t *testing.T) {
	t.Parallel()
	provider := startChatProvider(t, formatDeltaLine("At noon [2]"))
	question := Question{
		Text:     "When?",
		Passages: []string{"Hotel", "Ferry at noon"},
		History:  []Turn{{"Oldest?", strings.Repeat("a", 7000)}, {"Where?", "Skye"}},
	}

	require.NoError(t, provider.service.AnswerQuestion(t.Context(), question, func(Event) {}))

	var contents []string
	for _, message := range provider.getRequests()[0].Messages[1:] {
		contents = append(contents, message.Content)
	}
	require.Equal(t, []string{"Where?", "Skye", "[1] Hotel\n\n[2] Ferry at noon\n\nQuestion: When?"}, contents)
}

func TestAnswerRefusesPassagesThatExceedTheContext(t *testing.T) {
	t.Parallel()
	question := Question{Text: "When?", Passages: []string{strings.Repeat("a", 7000)}}
	err := startChatProvider(t).service.AnswerQuestion(t.Context(), question, func(Event) {})
	require.ErrorIs(t, err, ErrInputTooLong)
}

func TestSuggestTagsParsesModelOutput(t *testing.T) {
	t.Parallel()
	for output, expected := range map[string][]Tag{
		"biology: study\nexams: study":                   {{"biology", "study"}, {"exams", "study"}},
		"Here are tags:\n1. **Q1 plan**: Work\r\n":       {{"Q1 Plan", "work"}},
		"- #a: food\nA: food\nb: home\nc: home\nd: home": {{"a", "food"}, {"b", "home"}, {"c", "home"}},
		"none":                             nil,
		strings.Repeat("a", 41) + ": work": nil,
	} {
		tags, err := startChatProvider(t, formatDeltaLine(output)).service.SuggestTags(t.Context(), "note", []string{"Q1 Plan"})
		require.NoError(t, err)
		require.Equal(t, expected, tags, output)
	}
}
