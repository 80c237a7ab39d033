import { addEventListener } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';

import { getBaseName } from '../../../domain/exchange/filePaths';
import type { CoreAdapters } from '../../coreAdapters';
import type { ExchangeAdapters, IncomingShare } from '../../exchange/exchangeAdapters';

/** No link is ever resolved, because expo-sharing would request it and fail while offline. */
export function createExchangeAdapters({ deviceInfo }: CoreAdapters): ExchangeAdapters {
  return {
    shareInbox: {
      hasShare: () => getSharedPayloads().length > 0,
      readShare: deviceInfo.platform === 'ios' ? readIosShare : readAndroidShare,
      clearShare: clearSharedPayloads,
      subscribe(listener) {
        // Both platforms announce a share with the link inkfold://expo-sharing.
        const subscription = addEventListener('url', listener);
        return () => subscription.remove();
      },
    },
  };
}

/** The share extension has already copied each file, under its own name, into the app group. */
async function readIosShare(): Promise<IncomingShare> {
  const payloads = getSharedPayloads();
  const isText = ({ shareType }: SharePayload): boolean =>
    shareType === 'text' || shareType === 'url';
  return {
    texts: payloads.filter(isText).map(({ value }) => value),
    files: payloads
      .filter((payload) => !isText(payload))
      .map(({ value, mimeType = '' }) => ({
        uri: value,
        fileName: decodeURIComponent(getBaseName(value)),
        mime: mimeType,
        sizeBytes: null,
      })),
  };
}

/** With patches/expo-sharing, each text extra is a payload, and resolving only copies the files. */
async function readAndroidShare(): Promise<IncomingShare> {
  const payloads = getSharedPayloads();
  const getExtra = (name: string): string =>
    payloads.find(({ mimeType }) => mimeType === `text/plain; extra=android.intent.extra.${name}`)
      ?.value ?? '';
  const files = (await getResolvedSharedPayloadsAsync()).flatMap(
    ({ value, contentUri, originalName, contentMimeType, contentSize }) =>
      // A `file:` address is refused: it could name this app's database, with its private notes.
      contentUri && value.startsWith('content:')
        ? {
            uri: contentUri,
            fileName: originalName ?? 'Shared file',
            mime: contentMimeType ?? '',
            sizeBytes: contentSize,
          }
        : [],
  );
  return { subject: getExtra('SUBJECT'), texts: [getExtra('TEXT')], files };
}
