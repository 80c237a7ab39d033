package config

import (
	"errors"
	"fmt"
	"net/url"
)

const minContextTokens = 4096

// AI holds the settings of the cloud AI provider. A feature whose URL or model is empty is off.
type AI struct {
	BaseURL       string `env:"AI_BASE_URL"`
	APIKey        string `env:"AI_API_KEY"`
	TextModel     string `env:"AI_TEXT_MODEL"`
	VisionModel   string `env:"AI_VISION_MODEL"`
	ContextTokens int    `env:"AI_CONTEXT_TOKENS" envDefault:"4096"`

	TranscriptionURL    string `env:"AI_TRANSCRIPTION_URL"`
	TranscriptionAPIKey string `env:"AI_TRANSCRIPTION_API_KEY"`
	TranscriptionModel  string `env:"AI_TRANSCRIPTION_MODEL"`

	RequestsPerHour int `env:"AI_REQUESTS_PER_HOUR" envDefault:"120"`
}

func (a AI) validate() error {
	if (a.BaseURL == "") != (a.TextModel == "") {
		return errors.New("AI_BASE_URL and AI_TEXT_MODEL must be set together")
	}
	if a.VisionModel != "" && a.BaseURL == "" {
		return errors.New("AI_VISION_MODEL requires AI_BASE_URL")
	}
	return errors.Join(
		validateOptionalURL("AI_BASE_URL", a.BaseURL),
		validateOptionalURL("AI_TRANSCRIPTION_URL", a.TranscriptionURL),
		requireMinimum("AI_CONTEXT_TOKENS", a.ContextTokens, minContextTokens),
		requireMinimum("AI_REQUESTS_PER_HOUR", a.RequestsPerHour, 1),
	)
}

// validateOptionalURL leaves value out of its error, because a URL can hold a password.
func validateOptionalURL(name, value string) error {
	if value == "" {
		return nil
	}
	parsedURL, err := url.Parse(value)
	if err != nil || parsedURL.Host == "" || (parsedURL.Scheme != "http" && parsedURL.Scheme != "https") {
		return fmt.Errorf("%s is not an absolute http or https URL", name)
	}
	return nil
}
