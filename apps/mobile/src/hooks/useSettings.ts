import { useStore } from 'zustand';

import type { Settings } from '../services/settings/settingsService';
import { useServices } from './useServices';

export function useSettings(): Settings {
  return useStore(useServices().settings.store);
}
