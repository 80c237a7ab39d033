import type { Unsubscribe } from '../domain/utils/eventEmitter';

export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
