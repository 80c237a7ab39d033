export function AiSettingsSection(): null {
  return null;
}
