import { createEventEmitter } from '../../../src/domain/utils/eventEmitter';
import type {
  ExchangeAdapters,
  IncomingShare,
} from '../../../src/platform/exchange/exchangeAdapters';

/** `/?share=TEXT` is a share that starts the app. Dropping text or files on the page is a later one. */
export function createExchangeStandIns(): ExchangeAdapters {
  const arrivals = createEventEmitter<void>();
  const sharedTexts = new URLSearchParams(location.search).getAll('share');
  let share: IncomingShare | null = null;
  if (sharedTexts.length > 0) {
    share = { texts: sharedTexts, files: [] };
    // A reload must not repeat the share.
    history.replaceState(null, '', location.pathname);
  }

  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    if (event.dataTransfer) share = convertDataTransfer(event.dataTransfer);
    arrivals.emit();
  });

  return {
    shareInbox: {
      hasShare: () => share !== null,
      readShare: async () => share ?? { texts: [], files: [] },
      clearShare() {
        share = null;
      },
      subscribe: arrivals.subscribe,
    },
  };
}

function convertDataTransfer(dataTransfer: DataTransfer): IncomingShare {
  return {
    texts: [dataTransfer.getData('text/plain')],
    files: Array.from(dataTransfer.files, (file) => ({
      uri: URL.createObjectURL(file),
      fileName: file.name,
      mime: file.type,
      sizeBytes: file.size,
    })),
  };
}
