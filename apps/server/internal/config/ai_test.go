package config

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestAIValidationNamesTheInvalidSetting(t *testing.T) {
	t.Parallel()
	for expectedName, settings := range map[string]AI{
		"AI_TEXT_MODEL":        {BaseURL: "http://provider.invalid/v1"},
		"AI_BASE_URL":          {BaseURL: "provider.invalid:8080", TextModel: "model"},
		"AI_VISION_MODEL":      {VisionModel: "model"},
		"AI_TRANSCRIPTION_URL": {TranscriptionURL: "/inference"},
		"AI_CONTEXT_TOKENS":    {ContextTokens: 2048},
	} {
		require.ErrorContains(t, settings.validate(), expectedName)
	}
}
