package httpapi

import (
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"

	"inkfold/server/internal/account"
	"inkfold/server/internal/ratelimit"
)

// ipv6SubnetBits is the prefix that one subscriber usually controls entirely.
const ipv6SubnetBits = 64

// consumeEmailAttempt counts an unauthenticated attempt against the client's network and against
// emailLimit, whether or not the account exists. It returns the normalized email.
func (h *handlers) consumeEmailAttempt(c *gin.Context, emailLimit ratelimit.Limit, rawEmail string) (string, error) {
	email, err := account.NormalizeEmail(rawEmail)
	if err != nil {
		return "", err
	}
	ctx := c.Request.Context()
	networkLimit := ratelimit.Limit{Name: "auth", Count: h.Config.RateLimits.AuthRequestsPerMinute, Period: time.Minute}
	if err := h.Limiter.ConsumeAttempt(ctx, networkLimit, getClientNetwork(c)); err != nil {
		return "", err
	}
	return email, h.Limiter.ConsumeAttempt(ctx, emailLimit, email)
}

// consumePasswordAttempt counts a password check of the authenticated user. Past the limit it
// responds with the error and returns false.
func (h *handlers) consumePasswordAttempt(c *gin.Context) bool {
	err := h.Limiter.ConsumeAttempt(c.Request.Context(), h.getPasswordLimit(), getPrincipal(c).UserID)
	if err != nil {
		respondError(c, err)
	}
	return err == nil
}

func (h *handlers) getPasswordLimit() ratelimit.Limit {
	return ratelimit.Limit{Name: "password", Count: h.Config.RateLimits.PasswordAttemptsPerHour, Period: time.Hour}
}

func (h *handlers) getResetLimit(name string) ratelimit.Limit {
	return ratelimit.Limit{Name: name, Count: h.Config.RateLimits.ResetAttemptsPerDay, Period: 24 * time.Hour}
}

// getClientNetwork returns the client's IPv4 address or IPv6 subnet.
func getClientNetwork(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
}
