import { AiError } from '../../domain/ai/aiError';
import { addResult, listResults } from '../../domain/ai/aiResults';
import type { EngineKind } from '../../domain/ai/engineChoice';
import {
  describeSummarySources,
  formatNoteForModel,
  isImage,
  isTooLongToTranscribe,
} from '../../domain/ai/noteSources';
import type { AiResult, Attachment, NoteSnapshot } from '../../domain/note/noteSnapshot';
import { sanitizeText } from '../../domain/note/noteValidation';
import { throwIfAborted } from '../../domain/utils/abortSignal';
import type { AiDependencies } from './aiDependencies';
import type { AiEngine } from './aiEngine';
import type { EngineSelector } from './engineSelector';
import { tagNote } from './noteTagging';
import type { RunListener } from './runList';
import { createSourceReader } from './summarySources';

export type MagicTask =
  | { kind: 'summary' | 'tags' }
  | { kind: 'transcript'; attachment: Attachment }
  | { kind: 'answer'; attachment: Attachment; question: string };

export interface MagicRequest {
  noteId: string;
  task: MagicTask;
  requestedEngine: EngineKind;
}

/** Saves its results in one write at the end, so that a failure or an abort changes nothing. */
export type MagicTaskRunner = (request: MagicRequest, listener: RunListener) => Promise<void>;

type ResultContent = Pick<AiResult, 'kind' | 'text' | 'caption' | 'attachmentId'>;

interface TaskContext {
  note: NoteSnapshot;
  engine: AiEngine;
  listener: RunListener;
}

export function createMagicTaskRunner(
  dependencies: AiDependencies,
  selectEngine: EngineSelector,
  deviceEngine: AiEngine,
): MagicTaskRunner {
  const { notes, adapters } = dependencies;
  const readSources = createSourceReader(dependencies);

  async function canRunOnDevice(task: MagicTask): Promise<boolean> {
    if (task.kind === 'transcript') return deviceEngine.canTranscribe(task.attachment);
    // The built-in classifier tags a note on every device.
    return task.kind === 'tags' || adapters.ai.textModel.isAvailable();
  }

  async function summariseNote({ note, engine, listener }: TaskContext): Promise<ResultContent[]> {
    const source = await readSources(note, engine, listener);
    listener.onStep('Summarising…');
    const images = source.attachments.filter(isImage);
    const { text, viewedImages } = await engine.summariseNote(
      formatNoteForModel(source),
      images,
      listener,
    );
    if (text.trim() === '') throw new AiError('nothingToSummarise');
    const newTranscripts = source.attachments.flatMap(
      ({ id, transcript }, index): ResultContent[] =>
        transcript && transcript !== note.attachments[index]?.transcript
          ? [{ kind: 'transcript', text: transcript, caption: null, attachmentId: id }]
          : [],
    );
    const caption = describeSummarySources(source, viewedImages);
    return [...newTranscripts, { kind: 'summary', text, caption, attachmentId: null }];
  }

  async function runTask(task: MagicTask, context: TaskContext): Promise<ResultContent[]> {
    switch (task.kind) {
      case 'summary':
        return summariseNote(context);
      case 'answer':
        return [await answerAboutImage(task.attachment, task.question, context)];
      case 'transcript':
        return [await transcribeRecording(task.attachment, context)];
      case 'tags':
        context.listener.onStep('Choosing tags…');
        await tagNote(
          dependencies,
          context.note,
          context.engine.suggestTags,
          context.listener.signal,
        );
        return [];
    }
  }

  return async ({ noteId, task, requestedEngine }, listener) => {
    const note = await notes.getNote(noteId);
    if (!note) throw new AiError('emptyNote');
    if (task.kind === 'transcript' && isTooLongToTranscribe(task.attachment))
      throw new AiError('tooLongToTranscribe');
    const hasDeviceModel = await canRunOnDevice(task);
    const engine = await selectEngine({
      requestedEngine,
      hasDeviceModel,
      isPrivate: note.isPrivate,
    });

    const contents = await runTask(task, { note, engine, listener });
    throwIfAborted(listener.signal);
    const createdAt = adapters.clock.now();
    const results = contents.map((content) => ({
      ...content,
      id: adapters.generateId(),
      engine: engine.kind,
      createdAt,
    }));
    await notes.updateNotes([noteId], 'automation', (storedNote) =>
      results.reduce(addResult, storedNote),
    );
  };
}

async function answerAboutImage(
  image: Attachment,
  question: string,
  { note, engine, listener }: TaskContext,
): Promise<ResultContent> {
  listener.onStep('Answering…');
  const history = listResults(note, 'answer', image.id)
    .filter((result) => result.engine === engine.kind)
    .map(({ caption, text }) => ({ question: caption ?? '', answer: text }));
  const text = await engine.answerAboutImage(
    image,
    { question: sanitizeText(question), history },
    listener,
  );
  return { kind: 'answer', text, caption: question, attachmentId: image.id };
}

async function transcribeRecording(
  recording: Attachment,
  { engine, listener }: TaskContext,
): Promise<ResultContent> {
  listener.onStep('Transcribing…');
  const text = await engine.transcribeRecording(recording, listener);
  if (text.trim() === '') throw new AiError('noSpeech');
  return { kind: 'transcript', text, caption: null, attachmentId: recording.id };
}
