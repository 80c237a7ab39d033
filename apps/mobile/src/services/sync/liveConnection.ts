import type { ApiSchemas } from '../../api/apiTypes';
import type { Socket } from '../../platform/sync/syncAdapters';
import { createRetryTimer } from './retryTimer';
import type { SyncDependencies } from './syncRunner';

export type LiveEvent = ApiSchemas['LiveEvent'];

/** The server sends a heartbeat every 25 s. */
export const HEARTBEAT_TIMEOUT_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface LiveConnection {
  /** Replaces the socket, if the user is signed in, and reconnects until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

interface LiveConnectionListener {
  onEvent(event: LiveEvent): void;
  onConnectionLost(): void;
}

export function createLiveConnection(
  { account, adapters }: SyncDependencies,
  listener: LiveConnectionListener,
): LiveConnection {
  const retryTimer = createRetryTimer(openSocket);
  let socket: Socket | null = null;
  let heartbeatTimeout: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): void {
    const { session } = account.store.getState();
    if (!session) return;
    const authentication: ApiSchemas['LiveAuthentication'] = { accessToken: session.accessToken };
    socket = adapters.sync.openSocket(`${session.serverUrl.replace(/^http/, 'ws')}/sync/live`, {
      onOpen: () => socket?.send(JSON.stringify(authentication)),
      onMessage: handleMessage,
      onClose(code) {
        // A refused refresh signs out; after any other failure, the next attempt refreshes again.
        if (code === UNAUTHORIZED_CLOSE_CODE)
          account.refreshCredentials(session).catch(() => undefined);
        handleConnectionLoss();
      },
    });
    restartHeartbeatTimeout();
  }

  function handleMessage(text: string): void {
    try {
      const event = JSON.parse(text) as LiveEvent;
      restartHeartbeatTimeout();
      retryTimer.resetBackoff();
      listener.onEvent(event);
    } catch (error) {
      adapters.reportError(error);
    }
  }

  /** A connection that a mobile network dropped often reports no `close` event. */
  function restartHeartbeatTimeout(): void {
    clearTimeout(heartbeatTimeout);
    heartbeatTimeout = setTimeout(handleConnectionLoss, HEARTBEAT_TIMEOUT_MS);
  }

  function handleConnectionLoss(): void {
    closeSocket();
    retryTimer.scheduleRetry();
    listener.onConnectionLost();
  }

  function closeSocket(): void {
    clearTimeout(heartbeatTimeout);
    socket?.close();
    socket = null;
  }

  function disconnect(): void {
    closeSocket();
    retryTimer.resetBackoff();
  }

  return {
    connect() {
      disconnect();
      openSocket();
    },
    disconnect,
  };
}
