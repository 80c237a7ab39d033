import type { Timestamp } from '../../domain/note/noteSnapshot';
import type { Connection } from '../database';
import { getDeviceValue, setDeviceValue } from '../deviceState';

/** The account and server database that the outbox, the bases and the cursor refer to. */
export interface SyncCheckpoint {
  userId: string;
  email: string;
  databaseGeneration: string;
  /** The device has seen every write up to this sequence number. */
  cursor: number;
  lastPulledAt: Timestamp | null;
}

const CHECKPOINT_KEY = 'syncCheckpoint';

/** Returns null until the first sync. */
export async function selectCheckpoint(connection: Connection): Promise<SyncCheckpoint | null> {
  const json = await getDeviceValue(connection, CHECKPOINT_KEY);
  return json === null ? null : (JSON.parse(json) as SyncCheckpoint);
}

export function saveCheckpoint(connection: Connection, checkpoint: SyncCheckpoint): Promise<void> {
  return setDeviceValue(connection, CHECKPOINT_KEY, JSON.stringify(checkpoint));
}
