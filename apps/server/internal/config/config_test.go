package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/internal/config"
)

func newMinimalEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres:///inkfold",
		"REDIS_URL":       "redis://localhost",
		"MEDIA_DIRECTORY": "media",
		"TOKEN_SECRET":    strings.Repeat("s", 32),
		"SMTP_HOST":       "smtp.invalid",
		"MAIL_FROM":       "noreply@inkfold.test",
	}
}

func TestDefaultsTrustNoProxyOrOriginAndRequireSTARTTLS(t *testing.T) {
	settings, err := config.Load(newMinimalEnvironment())
	require.NoError(t, err)
	smtpSettings, err := config.LoadSMTP(newMinimalEnvironment())
	require.NoError(t, err)

	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.CORSOrigins)
	assert.Equal(t, "starttls", smtpSettings.Security)
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"TOKEN_SECRET":               "short",
		"DATABASE_URL":               "",
		"BCRYPT_COST":                "3",
		"PASSWORD_ATTEMPTS_PER_HOUR": "0",
		"ACCESS_TOKEN_LIFETIME":      "-1m",
	} {
		environment := newMinimalEnvironment()
		environment[name] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}
