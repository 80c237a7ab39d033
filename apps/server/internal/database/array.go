package database

// ToArray makes values one PostgreSQL array parameter, as in "id = ANY(?)". GORM expands a bare
// slice into one parameter per element, which prepares a new statement for every length.
func ToArray[T any](values []T) *[]T {
	return &values
}
