import { createFakeAudioRecorder } from './fakeAudioRecorder';
import { createNodeFileTransport } from './nodeFileTransport';

export function createMediaFakes(core) {
  const fakes = {
    deniedPermissions: [],
    deletedPickerUris: [],
    openedFiles: [],
    requestPermission: async (permission) => !fakes.deniedPermissions.includes(permission),
    picker: {
      nextFiles: [],
      pendingFiles: [],
      takePendingResult: async () => fakes.picker.pendingFiles.splice(0),
      captureWithCamera: async () => fakes.picker.nextFiles,
      pickFromLibrary: async () => fakes.picker.nextFiles,
    },
    deletePickerCopy: async (uri) => void fakes.deletedPickerUris.push(uri),
    recorder: createFakeAudioRecorder(core.fileStore),
    player: createFakeAudioPlayer(),
    transport: createNodeFileTransport(core),
    openFile: async (path, mime) => void fakes.openedFiles.push({ path, mime }),
  };
  return fakes;
}

function createFakeAudioPlayer() {
  const player = {
    /** The duration that every file has. */
    durationMs: 60_000,
    openSessions: new Set(),
    readDurationMs: async () => player.durationMs,
    async openSession(uri, onStatus) {
      const status = {
        isPlaying: false,
        positionMs: 0,
        durationMs: player.durationMs,
        hasEnded: false,
        hasFailed: false,
      };
      const session = {
        uri,
        rate: 1,
        status,
        emitStatus: (changes) => onStatus(Object.assign(status, changes)),
        play: () => session.emitStatus({ isPlaying: true }),
        pause: () => session.emitStatus({ isPlaying: false }),
        seekTo: async (positionMs) => session.emitStatus({ positionMs }),
        setRate: (rate) => void (session.rate = rate),
        release: () => void player.openSessions.delete(session),
      };
      player.openSessions.add(session);
      return session;
    },
  };
  return player;
}
