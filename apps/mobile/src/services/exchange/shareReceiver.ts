import { linkWebAddresses } from '../../domain/html/linkWebAddresses';
import { convertLinesToBlocks, splitIntoLines } from '../../domain/html/textLines';
import { MAX_TITLE_LENGTH } from '../../domain/note/noteLimits';
import { createDocument } from '../../domain/richText/richText';
import { createCoalescedTask } from '../../domain/utils/coalescedTask';
import { combineSubscriptions, type Unsubscribe } from '../../domain/utils/eventEmitter';
import { truncateText } from '../../domain/utils/text';
import type { IncomingShare } from '../../platform/exchange/exchangeAdapters';
import type { ExchangeDependencies } from './exchangeState';

const SAVE_FAILURE_MESSAGE =
  'Couldn’t save what you shared. Free some storage, then share it again.';

/** Turns what other apps share into new notes, including the share that started the app. */
export function startShareReceiver({
  adapters,
  notes,
  media,
  noteOpener,
  toasts,
}: ExchangeDependencies): Unsubscribe {
  const { shareInbox } = adapters.exchange;

  async function createSharedNote({ subject = '', texts, files }: IncomingShare): Promise<void> {
    const noteId = adapters.generateId();
    // Some apps share one address both as a link and as text.
    const text = [...new Set(texts)].join('\n').trim();
    if (text !== '') {
      const body = createDocument(convertLinesToBlocks(splitIntoLines(text).map(linkWebAddresses)));
      const title = truncateText(subject.replace(/\s+/g, ' ').trim(), MAX_TITLE_LENGTH);
      await notes.editNote(noteId, (note) => ({ ...note, title, body }));
    }
    const { attachments, skippedMessages } = await media.attachFiles(noteId, files);
    if (text !== '' || attachments.length > 0) noteOpener.openNote(noteId);
    else if (files.length === 0)
      toasts.showToast({ message: 'There was nothing to save in what you shared.', tone: 'info' });
    if (skippedMessages.length > 0)
      toasts.showToast({ message: skippedMessages.join('\n'), tone: 'error' });
  }

  const receiveShare = createCoalescedTask(async () => {
    if (!shareInbox.hasShare()) return;
    try {
      await createSharedNote(await shareInbox.readShare());
    } finally {
      // A share that stayed would fail again at every return to the app.
      shareInbox.clearShare();
    }
  });

  function checkInbox(): void {
    receiveShare().catch((error: unknown) => toasts.showErrorToast(error, SAVE_FAILURE_MESSAGE));
  }

  checkInbox();
  return combineSubscriptions([
    shareInbox.subscribe(checkInbox),
    adapters.appLifecycle.subscribe((state) => {
      if (state === 'foreground') checkInbox();
    }),
  ]);
}
