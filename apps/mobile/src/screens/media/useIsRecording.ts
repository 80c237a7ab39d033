import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';

/** On iOS, a video player switches the audio session to playback, which ends a recording. */
export function useIsRecording(): boolean {
  return useStore(useServices().media.recorder.store, (state) => state.recording !== null);
}
