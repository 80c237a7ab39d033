package database

import "github.com/jackc/pgx/v5/pgtype"

// ToArray makes values one PostgreSQL array parameter, as in "id = ANY(?)". GORM expands a bare
// slice into one parameter per element, which prepares a new statement for every length.
func ToArray[T any](values []T) *pgtype.FlatArray[T] {
	return new(pgtype.FlatArray[T](values))
}
