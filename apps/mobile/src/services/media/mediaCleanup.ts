import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getDeviceValue, setDeviceValue } from '../../database/deviceState';
import { selectMediaPaths } from '../../database/media/mediaQueries';
import { deleteUnreferencedRows } from '../../database/media/mediaWrites';
import { getRemovedFiles } from '../../domain/media/mediaFile';
import { MEDIA_DIRECTORY } from '../../domain/note/mediaPaths';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import { createCoalescedTask } from '../../domain/utils/coalescedTask';
import type { Unsubscribe } from '../../domain/utils/eventEmitter';
import type { CoreServices } from '../coreServices';

/** Outlasts the Undo of a removal, and keeps the directory scan away from the app's start. */
export const CLEANUP_DELAY_MS = millisecondsInMinute;
const ORPHAN_SCAN_KEY = 'mediaOrphanScan';

interface OrphanScan {
  scannedAt: Timestamp;
  orphanPaths: string[];
}

/** Deletes the files that no note refers to any more. */
export function startMediaCleanup(services: CoreServices): Unsubscribe {
  const { database, notes, adapters } = services;
  const retainedIdsByTimer = new Map<ReturnType<typeof setTimeout>, string[]>();

  const deleteUnreferencedFiles = createCoalescedTask(async () => {
    const paths = await database.write((connection) =>
      deleteUnreferencedRows(connection, [...retainedIdsByTimer.values()].flat()),
    );
    for (const path of paths) await adapters.fileStore.deleteFile(path);
  });

  function scheduleCleanup(retainedIds: string[]): void {
    const timer = setTimeout(() => {
      retainedIdsByTimer.delete(timer);
      deleteUnreferencedFiles()
        .then(() => deleteOrphanFiles(services))
        .catch(adapters.reportError);
    }, CLEANUP_DELAY_MS);
    retainedIdsByTimer.set(timer, retainedIds);
  }

  scheduleCleanup([]);
  const unsubscribe = notes.subscribe((changes) => {
    const removedFiles = changes.filter(({ next }) => next).flatMap(getRemovedFiles);
    if (removedFiles.length > 0) scheduleCleanup(removedFiles.map(({ id }) => id));
    if (changes.some(({ previous, next }) => !next && previous?.attachments.length)) {
      deleteUnreferencedFiles().catch(adapters.reportError);
    }
  });
  return () => {
    unsubscribe();
    for (const timer of retainedIdsByTimer.keys()) clearTimeout(timer);
  };
}

/**
 * Deletes files that a crash left without a row. A running import also has such files, so only
 * those that two scans, at least a day apart, both found are deleted.
 */
export async function deleteOrphanFiles({ database, adapters }: CoreServices): Promise<void> {
  const storedScan = await database.read((connection) =>
    getDeviceValue(connection, ORPHAN_SCAN_KEY),
  );
  const previousScan = storedScan === null ? null : (JSON.parse(storedScan) as OrphanScan);
  const scannedAt = adapters.clock.now();
  if (previousScan && Math.abs(scannedAt - previousScan.scannedAt) < millisecondsInDay) return;

  const paths = await adapters.fileStore.listFiles(MEDIA_DIRECTORY);
  const knownPaths = await database.read(selectMediaPaths);
  const previousOrphanPaths = new Set(previousScan?.orphanPaths);
  const scan: OrphanScan = { scannedAt, orphanPaths: [] };
  for (const path of paths.filter((candidate) => !knownPaths.has(candidate))) {
    if (previousOrphanPaths.has(path)) await adapters.fileStore.deleteFile(path);
    else scan.orphanPaths.push(path);
  }
  await database.write((connection) =>
    setDeviceValue(connection, ORPHAN_SCAN_KEY, JSON.stringify(scan)),
  );
}
