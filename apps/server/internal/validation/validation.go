// Package validation checks request values against the schemas of the OpenAPI contract.
package validation

import (
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// maxJSONDepth is far above the depth of any note and far below what PostgreSQL can parse.
const maxJSONDepth = 256

// Error describes an invalid value. It never includes the value, so it is safe to log.
type Error struct {
	// Field is the dotted path of the value, or empty for the whole document.
	Field  string
	Reason string
	// IsSyntaxError is true if the input is not well-formed JSON in valid Unicode.
	IsSyntaxError bool
}

func (e *Error) Error() string {
	if e.Field == "" {
		return e.Reason
	}
	return e.Field + ": " + e.Reason
}

// Validator checks values against the named schemas of a contract.
type Validator struct {
	schemas openapi3.Schemas
}

// NewValidator returns a Validator for the component schemas of contract.
func NewValidator(contract *openapi3.T) *Validator {
	return &Validator{schemas: contract.Components.Schemas}
}

// ParseJSON returns the generic value of data if it satisfies the schema schemaName.
func (v *Validator) ParseJSON(schemaName string, data []byte) (any, error) {
	var value any
	if err := Unmarshal(data, &value); err != nil {
		return nil, err
	}
	if err := findUnstorableValue(value, 1); err != nil {
		return nil, err
	}
	return value, v.ValidateField(schemaName, "", value)
}

// ValidateField checks the value of field against the schema schemaName.
func (v *Validator) ValidateField(schemaName, field string, value any) error {
	err := v.schemas[schemaName].Value.VisitJSON(value, openapi3.DisableSchemaErrorDetails())
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return err
	}
	// The cause of an allOf error has the more specific path.
	if cause, ok := errors.AsType[*openapi3.SchemaError](schemaError.Origin); ok && schemaError.SchemaField == "allOf" {
		schemaError = cause
	}
	return &Error{Field: joinPath(field, strings.Join(schemaError.JSONPointer(), ".")), Reason: schemaError.Reason}
}

// Unmarshal decodes data into target and reports a failure as an *Error. Unlike encoding/json,
// it refuses lone surrogates and duplicate names, and it matches names case-sensitively.
func Unmarshal(data []byte, target any, options ...json.Options) error {
	err := json.Unmarshal(data, target, options...)
	if syntaxError, ok := errors.AsType[*jsontext.SyntacticError](err); ok {
		return &Error{
			Field:         formatPointer(syntaxError.JSONPointer),
			Reason:        fmt.Sprintf("invalid JSON or Unicode at byte offset %d", syntaxError.ByteOffset),
			IsSyntaxError: true,
		}
	}
	if typeError, ok := errors.AsType[*json.SemanticError](err); ok {
		return &Error{Field: formatPointer(typeError.JSONPointer), Reason: "value has the wrong type or is out of range"}
	}
	return err
}

// findUnstorableValue finds what a schema cannot express and PostgreSQL cannot store.
func findUnstorableValue(value any, depth int) *Error {
	if depth > maxJSONDepth {
		return &Error{Reason: fmt.Sprintf("JSON nests deeper than %d levels", maxJSONDepth)}
	}
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			return &Error{Reason: "string contains a NUL character"}
		}
	case []any:
		for index, element := range value {
			if err := findUnstorableValue(element, depth+1); err != nil {
				return &Error{Field: joinPath(strconv.Itoa(index), err.Field), Reason: err.Reason}
			}
		}
	case map[string]any:
		for name, member := range value {
			if strings.ContainsRune(name, 0) {
				return &Error{Reason: "a property name contains a NUL character"}
			}
			if err := findUnstorableValue(member, depth+1); err != nil {
				return &Error{Field: joinPath(name, err.Field), Reason: err.Reason}
			}
		}
	}
	return nil
}

func joinPath(parent, child string) string {
	return strings.Trim(parent+"."+child, ".")
}

func formatPointer(pointer jsontext.Pointer) string {
	return strings.Join(slices.Collect(pointer.Tokens()), ".")
}
