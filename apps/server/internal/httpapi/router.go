// Package httpapi serves the routes of api/openapi.yaml with Gin. A handler decodes and validates
// a request, calls a feature package and encodes the response.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"inkfold/server/api"
	"inkfold/server/internal/account"
	"inkfold/server/internal/ai"
	"inkfold/server/internal/config"
	"inkfold/server/internal/jobs"
	"inkfold/server/internal/media"
	"inkfold/server/internal/notesync"
	"inkfold/server/internal/ratelimit"
	"inkfold/server/internal/syncevents"
	"inkfold/server/internal/validation"
)

// maxMultipartMemory is the part of an upload that Gin buffers before it uses a temporary file.
const maxMultipartMemory = 1 << 20

// loadContract parses the contract once per process. Routers share it and only read it.
var loadContract = sync.OnceValues(api.LoadContract)

// Dependencies holds what the handlers call.
type Dependencies struct {
	Config   config.Config
	Logger   *slog.Logger
	DB       *gorm.DB
	Redis    *redis.Client
	Accounts *account.Service
	Notes    *notesync.Service
	Media    *media.Store
	Hub      *syncevents.Hub
	Jobs     *jobs.Queue
	Limiter  *ratelimit.Limiter
	AI       *ai.Service
}

// handlers implements api.ServerInterface.
type handlers struct {
	Dependencies

	validator *validation.Validator
}

func init() {
	// The mode is global to the process, and the default mode prints to standard output.
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of every route.
func NewRouter(dependencies Dependencies) (*gin.Engine, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	h := &handlers{Dependencies: dependencies, validator: validation.NewValidator(contract)}

	router := gin.New()
	router.MaxMultipartMemory = maxMultipartMemory
	router.RedirectTrailingSlash = false
	router.HandleMethodNotAllowed = true
	// By default Gin believes X-Forwarded-For from any peer, which would defeat the rate limits.
	if err := router.SetTrustedProxies(h.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	router.Use(h.logRequest, gin.CustomRecoveryWithWriter(nil, respondPanic), setSecurityHeaders, limitRequest)
	if len(h.Config.CORSOrigins) > 0 {
		corsConfig := newCORSConfig(h.Config.CORSOrigins)
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("parse CORS_ORIGINS: %w", err)
		}
		router.Use(cors.New(corsConfig))
	}
	router.NoRoute(func(c *gin.Context) { respondError(c, errRouteNotFound) })
	router.NoMethod(func(c *gin.Context) { respondError(c, errMethodNotAllowed) })

	routes := router.Group("",
		h.newAuthenticator(contract),
		gzip.Gzip(gzip.BestSpeed, gzip.WithCustomShouldCompressFn(shouldCompress)),
	)
	api.RegisterHandlersWithOptions(routes, h, api.GinServerOptions{ErrorHandler: respondParameterError})
	return router, nil
}

func newCORSConfig(origins []string) cors.Config {
	return cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "Range"},
		ExposeHeaders: []string{"Content-Range", "Retry-After"},
		MaxAge:        time.Hour,
	}
}
