import { type AxiosAdapter, getAdapter } from 'axios';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** All network traffic to the API. Socket handlers are never called synchronously. */
export interface Transport {
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export const defaultTransport: Transport = {
  httpAdapter: (config) => getAdapter('xhr')(config),
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = (event) => handlers.onMessage(event.data);
    socket.onclose = (event) => handlers.onClose(event.code);
    return {
      send: (text) => socket.send(text),
      close() {
        // On Android, close() during the handshake does nothing, and later calls are ignored.
        if (socket.readyState === WebSocket.CONNECTING) socket.onopen = () => socket.close();
        else socket.close();
      },
    };
  },
};
