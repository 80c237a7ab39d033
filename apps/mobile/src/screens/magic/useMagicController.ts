import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { listCurrentResults, listResults } from '../../domain/ai/aiResults';
import type { EngineKind } from '../../domain/ai/engineChoice';
import { extractKeySentences } from '../../domain/ai/keySentences';
import { getFullText } from '../../domain/ai/noteSources';
import type { AiResult, Attachment, NoteSnapshot } from '../../domain/note/noteSnapshot';
import { useActionRunner } from '../../hooks/useActionRunner';
import { type EngineSelection, useEngineSelection } from '../../hooks/useEngineSelection';
import { useServices } from '../../hooks/useServices';
import type { MagicRun } from '../../services/ai/magicService';
import type { MagicTask } from '../../services/ai/magicTasks';
import { listActionAttachments, type MagicAction } from './magicActions';

export interface MagicController {
  action: MagicAction | null;
  /** The image or recording that `action` works on. */
  attachment: Attachment | undefined;
  /** The unfinished, stopped or failed run of `action`. */
  run: MagicRun | undefined;
  /** The stored results of `action` for `attachment`, oldest first. */
  results: AiResult[];
  /** Empty unless `action` is `keySentences`. */
  keySentences: string[];
  engineSelection: EngineSelection;
  selectAction(action: MagicAction): void;
  selectAttachment(attachment: Attachment): void;
  startTask(task: MagicTask): void;
  retryRun(engine?: EngineKind): void;
  stopRun(): void;
}

interface Selection {
  action: MagicAction | null;
  attachmentId: string | null;
}

export function useMagicController(note: NoteSnapshot): MagicController {
  const {
    ai: { magic },
    reminders,
  } = useServices();
  const runAction = useActionRunner();
  const runs = useStore(magic.store, (state) => state.runs).filter(
    ({ noteId }) => noteId === note.id,
  );
  const [{ action, attachmentId }, setSelection] = useState(() => getInitialSelection(note, runs));
  const textEngineSelection = useEngineSelection('device', note.isPrivate);
  // Only the cloud engine sees the picture itself.
  const imageEngineSelection = useEngineSelection('cloud', note.isPrivate);

  useEffect(() => () => magic.clearEndedRuns(note.id), [magic, note.id]);

  const attachments = listActionAttachments(note, action);
  const attachment = attachments.find(({ id }) => id === attachmentId) ?? attachments[0];
  const run = runs.find(({ task }) => task.kind === action);
  const engineSelection = getEngineSelection(action);
  const keySentences = useMemo(
    () => (action === 'keySentences' ? extractKeySentences(getFullText(note), note.title) : []),
    [action, note],
  );

  function getEngineSelection(kind: MagicAction | null): EngineSelection {
    if (kind === 'reminders' || kind === 'keySentences') {
      return {
        ...textEngineSelection,
        engine: 'device',
        canUseCloud: false,
        isCloudOffline: false,
      };
    }
    return kind === 'answer' ? imageEngineSelection : textEngineSelection;
  }

  function startTask(
    task: MagicTask,
    requestedEngine = getEngineSelection(task.kind).engine,
  ): void {
    void magic.startRun({ noteId: note.id, task, requestedEngine });
  }

  function selectAction(newAction: MagicAction): void {
    const activeRun = runs.find(
      ({ task, status }) => task.kind === newAction && status === 'running',
    );
    setSelection(
      activeRun ? getRunSelection(activeRun) : { action: newAction, attachmentId: null },
    );
    if (activeRun) return;
    magic.clearEndedRuns(note.id);
    if (newAction === 'reminders') runAction(() => reminders.scanNote(note.id));
    const task = getImmediateTask(note, newAction, newAction === action);
    if (task) startTask(task);
  }

  return {
    action,
    attachment,
    run,
    results: listCurrentResults(note).filter(
      (result) => result.kind === action && result.attachmentId === (attachment?.id ?? null),
    ),
    keySentences,
    engineSelection,
    selectAction,
    selectAttachment({ id }) {
      magic.clearEndedRuns(note.id);
      setSelection({ action, attachmentId: id });
    },
    startTask,
    retryRun(engine) {
      if (engine) engineSelection.selectEngine(engine);
      if (run) startTask(run.task, engine);
    },
    stopRun() {
      if (run) magic.stopRun(run.id);
    },
  };
}

/** The sheet opens on the latest run, or else on the latest stored result. */
function getInitialSelection(note: NoteSnapshot, runs: MagicRun[]): Selection {
  const latestRun = runs.at(-1);
  if (latestRun) return getRunSelection(latestRun);
  const latestResult = listCurrentResults(note).at(-1);
  return { action: latestResult?.kind ?? null, attachmentId: latestResult?.attachmentId ?? null };
}

function getRunSelection({ task }: MagicRun): Selection {
  return { action: task.kind, attachmentId: 'attachment' in task ? task.attachment.id : null };
}

/** Returns the task that a tap on `action` starts, unless it needs a choice or has a current result. */
function getImmediateTask(
  note: NoteSnapshot,
  action: MagicAction,
  isRepeated: boolean,
): MagicTask | null {
  if (action === 'tags') return { kind: 'tags' };
  if (action === 'summary') {
    const isCurrent = listResults(note, 'summary', null).some(
      ({ createdAt }) => createdAt >= note.updatedAt,
    );
    return isCurrent && !isRepeated ? null : { kind: 'summary' };
  }
  const [recording, secondRecording] = listActionAttachments(note, action);
  if (action !== 'transcript' || secondRecording || recording?.transcript !== null) return null;
  return { kind: 'transcript', attachment: recording };
}
