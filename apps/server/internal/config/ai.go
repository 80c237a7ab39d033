package config

// AI holds the settings of the cloud AI provider.
type AI struct{}
