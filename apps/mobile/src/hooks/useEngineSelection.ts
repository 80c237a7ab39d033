import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { type EngineKind, getCloudRestriction } from '../domain/ai/engineChoice';
import type { NetworkState } from '../platform/networkMonitor';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

export interface EngineSelection {
  engine: EngineKind;
  canUseCloud: boolean;
  /** True while the cloud engine is selected and the device has no network. */
  isCloudOffline: boolean;
  selectEngine(engine: EngineKind): void;
}

/** The state of the engine badge. `defaultEngine` applies until the user selects one. */
export function useEngineSelection(defaultEngine: EngineKind, isPrivate: boolean): EngineSelection {
  const { account, adapters } = useServices();
  const isCloudAllowed = useSettings().aiMode === 'allowCloud';
  const isSignedIn = useStore(account.store, (state) => state.session !== null);
  const [selectedEngine, selectEngine] = useState<EngineKind | null>(null);
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    const updateIsOnline = (state: NetworkState): void => setIsOnline(state.isOnline);
    adapters.networkMonitor.getState().then(updateIsOnline, adapters.reportError);
    return adapters.networkMonitor.subscribe(updateIsOnline);
  }, [adapters]);

  const canUseCloud = getCloudRestriction({ isCloudAllowed, isSignedIn, isPrivate }) === null;
  const engine = canUseCloud ? (selectedEngine ?? defaultEngine) : 'device';
  return { engine, canUseCloud, isCloudOffline: engine === 'cloud' && !isOnline, selectEngine };
}
