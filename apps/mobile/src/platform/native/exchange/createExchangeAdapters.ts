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

/** An Android share is one link, one text, or files. Resolving copies the files and finds their names. */
async function readAndroidShare(): Promise<IncomingShare> {
  const [firstPayload] = getSharedPayloads();
  if (firstPayload?.shareType === 'url') return { texts: [firstPayload.value], files: [] };

  const share: IncomingShare = { texts: [], files: [] };
  for (const payload of await getResolvedSharedPayloadsAsync()) {
    const {
      value,
      contentUri: uri,
      originalName,
      contentMimeType,
      contentSize: sizeBytes,
    } = payload;
    if (!uri) {
      share.texts.push(value);
    } else if (value.startsWith('content:')) {
      // A `file:` address is refused: it could name this app's database, with its private notes.
      share.files.push({
        uri,
        fileName: originalName ?? 'Shared file',
        mime: contentMimeType ?? '',
        sizeBytes,
      });
    }
  }
  return share;
}
