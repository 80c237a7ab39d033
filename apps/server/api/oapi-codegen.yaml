package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # WebSocket messages and stream events are schemas that no route refers to.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
