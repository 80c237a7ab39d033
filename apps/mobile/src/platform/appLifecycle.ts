import type { Unsubscribe } from '../domain/eventEmitter';

export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
