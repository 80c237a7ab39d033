version: '2'

run:
  allow-serial-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errname
    - errorlint
    - gocognit
    - gocritic
    - godox
    - intrange
    - modernize
    - nilerr
    - nilnil
    - noctx
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    gocognit:
      min-complexity: 20
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!**/internal/testserver/**', '!$test']
          deny:
            - pkg: inkfold/server/dev
              desc: the production binary contains nothing from dev/
            - pkg: inkfold/server/internal/testserver
              desc: the production binary contains no test code
        features:
          files: ['**/internal/**', '!**/internal/httpapi/**', '!**/internal/app/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: feature packages do not depend on HTTP
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [inkfold/server]
