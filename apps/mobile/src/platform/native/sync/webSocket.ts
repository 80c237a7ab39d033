import type { Socket, SocketListener } from '../../sync/syncAdapters';

export function wrapWebSocket(webSocket: WebSocket, listener: SocketListener): Socket {
  webSocket.onopen = () => listener.onOpen();
  webSocket.onmessage = (event) => listener.onMessage(String(event.data));
  // A `close` event follows every `error` event.
  webSocket.onerror = () => undefined;
  webSocket.onclose = (event) => listener.onClose(event.code);
  return {
    send: (text) => webSocket.send(text),
    close() {
      // On Android, `close` does nothing during the handshake, and the socket opens after all.
      webSocket.onopen = () => webSocket.close();
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}
