import { createEventEmitter } from '../src/domain/utils/eventEmitter';

/** docs/development.md describes each switch. */
export type PreviewSwitch =
  | 'offline'
  | 'metered'
  | 'diskFull'
  | 'databaseUnavailable'
  | 'microphoneDenied'
  | 'cameraDenied'
  | 'photosDenied'
  | 'notificationsDenied'
  | 'unlockFails'
  | 'noScreenLock'
  | 'deviceModel'
  | 'driveRevoked'
  | 'driveFull'
  | 'wallpaperColours';

const STORAGE_KEY = 'previewSwitches';

export const switchChanges = createEventEmitter<PreviewSwitch>();

function getEnabledSwitches(): string[] {
  return sessionStorage.getItem(STORAGE_KEY)?.split(',') ?? [];
}

export function isSwitchEnabled(name: PreviewSwitch): boolean {
  return getEnabledSwitches().includes(name);
}

export function setSwitch(name: PreviewSwitch, isEnabled: boolean): void {
  const otherSwitches = getEnabledSwitches().filter((enabledName) => enabledName !== name);
  sessionStorage.setItem(
    STORAGE_KEY,
    (isEnabled ? [...otherSwitches, name] : otherSwitches).join(','),
  );
  switchChanges.emit(name);
}

/** `?switches=offline,diskFull` replaces the switches of this browser tab. */
export function loadSwitchesFromQuery(query: URLSearchParams): void {
  const names = query.get('switches');
  if (names !== null) sessionStorage.setItem(STORAGE_KEY, names);
}
