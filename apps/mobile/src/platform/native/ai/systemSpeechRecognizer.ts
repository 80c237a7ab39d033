import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
} from 'expo-speech-recognition';

import { AiError } from '../../../domain/ai/aiError';
import type { AudioSource, SpeechRecognizer, TranscriptListener } from '../../ai/aiAdapters';
import type { DeviceInfo } from '../../deviceInfo';

const SILENCE_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];
/** iOS sends no `end` event for a recognition that was aborted before it started. */
const END_EVENT_TIMEOUT_MS = 1000;

/** Events name no recognition, so the next one would take those after an abort or error as its own. */
let previousRecognitionEnd: Promise<void> | undefined;

export function createSystemSpeechRecognizer(platform: DeviceInfo['platform']): SpeechRecognizer {
  return {
    async isAvailable(sampleRate) {
      // Without this check, iOS would silently send the audio to Apple.
      if (!recognizer.supportsOnDeviceRecognition()) return false;
      // Android does not resample, so it must be told the file's true rate.
      if (platform === 'android' && sampleRate === null) return false;
      // The list is empty before Android 13, which cannot recognize a file.
      const { installedLocales } = await recognizer.getSupportedLocales({});
      return installedLocales.includes(getDeviceLocale());
    },

    async transcribeFile(source, listener) {
      const permission = await recognizer.requestMicrophonePermissionsAsync();
      if (!permission.granted) throw new AiError('microphoneDenied');
      await previousRecognitionEnd;
      return listener.signal.aborted ? '' : runRecognition(source, listener);
    },
  };
}

/** `supportsOnDeviceRecognition` answers for this locale only, so no other may be used. */
function getDeviceLocale(): string {
  const [{ languageCode, languageRegionCode, regionCode }] = getLocales();
  return `${languageCode}-${languageRegionCode ?? regionCode}`;
}

function runRecognition(
  { uri, sampleRate }: AudioSource,
  { signal, onText, onPosition }: TranscriptListener,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let finalText = '';
    const subscriptions = [
      // Each utterance has its own interim results and one final result.
      recognizer.addListener('result', ({ isFinal, results: [result] }) => {
        if (!result) return;
        const text = `${finalText} ${result.transcript.trim()}`.trim();
        if (isFinal) finalText = text;
        onText(text);
        const lastSegment = result.segments.at(-1);
        if (isFinal && lastSegment) onPosition(lastSegment.endTimeMillis);
      }),
      recognizer.addListener('error', ({ error, message }) => {
        removeListeners();
        previousRecognitionEnd = waitForEndEvent();
        if (SILENCE_ERROR_CODES.includes(error)) resolve(finalText);
        else reject(new Error(`Speech recognition failed with code ${error}: ${message}`));
      }),
      recognizer.addListener('end', () => {
        removeListeners();
        resolve(finalText);
      }),
    ];
    signal.addEventListener('abort', abortRecognition);
    recognizer.start({
      lang: getDeviceLocale(),
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      audioSource: { uri, sampleRate: sampleRate ?? undefined },
    });

    function abortRecognition(): void {
      removeListeners();
      previousRecognitionEnd = waitForEndEvent();
      recognizer.abort();
    }

    function removeListeners(): void {
      signal.removeEventListener('abort', abortRecognition);
      for (const subscription of subscriptions) subscription.remove();
    }
  });
}

function waitForEndEvent(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = recognizer.addListener('end', () => resolve());
    setTimeout(() => {
      subscription.remove();
      resolve();
    }, END_EVENT_TIMEOUT_MS);
  });
}
