import type { NoteSnapshot } from '../src/domain/note/noteSnapshot';
import type { Services } from '../src/services/createServices';
import { addNotes, type NoteFields } from './noteBuilder';
import { setSwitch } from './previewSwitches';
import { addSampleNotes } from './sampleNotes';

/** Available as `inkfold` in the browser's console and to the end-to-end tests. */
export interface PreviewControls {
  services: Services;
  setSwitch: typeof setSwitch;
  addNotes(fieldSets: NoteFields[]): Promise<NoteSnapshot[]>;
  addSampleNotes(): Promise<void>;
}

export function installPreviewControls(services: Services): void {
  const inkfold: PreviewControls = {
    services,
    setSwitch,
    addNotes: (fieldSets) => addNotes(services, fieldSets),
    addSampleNotes: () => addSampleNotes(services),
  };
  Object.assign(window, { inkfold });
}
