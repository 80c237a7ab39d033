import { AiError } from '../../domain/ai/aiError';
import { chooseEngine, type EngineConditions } from '../../domain/ai/engineChoice';
import type { AiDependencies } from './aiDependencies';
import type { AiEngine } from './aiEngine';
import { createCloudEngine } from './cloudEngine';

type EngineRequest = Pick<EngineConditions, 'requestedEngine' | 'isPrivate' | 'hasDeviceModel'>;

/** The only way to the cloud engine. It rejects with an `AiError` if no engine may run. */
export type EngineSelector = (request: EngineRequest) => Promise<AiEngine>;

export function createEngineSelector(
  dependencies: AiDependencies,
  deviceEngine: AiEngine,
): EngineSelector {
  const { adapters, settings, account } = dependencies;
  const cloudEngine = createCloudEngine(dependencies);
  return async (request) => {
    const { isOnline } = await adapters.networkMonitor.getState();
    const choice = chooseEngine({
      ...request,
      isOnline,
      isCloudAllowed: settings.store.getState().aiMode === 'allowCloud',
      isSignedIn: account.isSignedIn(),
    });
    if (choice === 'device') return deviceEngine;
    if (choice === 'cloud') return cloudEngine;
    throw new AiError(choice);
  };
}
