export function AppSettingsScreen(): null {
  return null;
}
