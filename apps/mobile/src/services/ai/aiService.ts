import { combineSubscriptions, type Unsubscribe } from '../../domain/utils/eventEmitter';
import type { AiDependencies } from './aiDependencies';
import { type AskNotesService, createAskNotesService } from './askNotesService';
import { createDeviceEngine } from './deviceEngine';
import { createEngineSelector } from './engineSelector';
import { startImageTextIndexing } from './imageTextIndexing';
import { createMagicService, type MagicService } from './magicService';
import { createMagicTaskRunner } from './magicTasks';
import { startAutoTagging } from './noteTagging';

export interface AiService {
  magic: MagicService;
  askNotes: AskNotesService;
  start(): Unsubscribe;
}

export function createAiService(dependencies: AiDependencies): AiService {
  const deviceEngine = createDeviceEngine(dependencies);
  const selectEngine = createEngineSelector(dependencies, deviceEngine);
  const magic = createMagicService(
    dependencies,
    createMagicTaskRunner(dependencies, selectEngine, deviceEngine),
  );
  const askNotes = createAskNotesService(dependencies, selectEngine);
  return {
    magic,
    askNotes,
    start: () =>
      combineSubscriptions([
        magic.start(),
        askNotes.start(),
        startAutoTagging(dependencies, deviceEngine),
        startImageTextIndexing(dependencies),
      ]),
  };
}
