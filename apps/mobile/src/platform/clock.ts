import type { Timestamp } from '../domain/note/noteSnapshot';

export interface Clock {
  now(): Timestamp;
}
