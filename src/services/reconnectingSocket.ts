import { SECOND_MS } from '@/constants/time';
import type { Stores } from '@/stores';
import type { Unsubscribe } from '@/types/subscription';
import { createTimer, getBackoffMs } from '@/utils/timer';

import type { Socket, Transport } from './transport';
import { parseJson } from './versionedJson';

const FIRST_MESSAGE_TIMEOUT_MS = 30 * SECOND_MS;

interface SocketOptions<Message> {
  url: string;
  /** Sent as JSON each time the connection opens. */
  firstMessage?: object;
  /** Reconnects after this long without a message. For a server that sends periodically. */
  idleTimeoutMs?: number;
  onMessage(message: Message): void;
  /** `code` is null if this side closed the connection. */
  onDisconnect(code: number | null): void;
}

/** Keeps a WebSocket open while the app is online and in the foreground. */
export function openReconnectingSocket<Message>(
  transport: Transport,
  device: Stores['device'],
  options: SocketOptions<Message>,
): Unsubscribe {
  // Times the next message while a socket exists, and the reconnection while none does.
  const timer = createTimer();
  let currentSocket: Socket | null = null;
  let failureCount = 0;

  function closeSocket(): void {
    timer.stop();
    currentSocket?.close();
    currentSocket = null;
  }

  function handleFailure(code: number | null): void {
    closeSocket();
    failureCount += 1;
    timer.start(connect, getBackoffMs(failureCount));
    options.onDisconnect(code);
  }

  function connect(): void {
    closeSocket();
    const { isOnline, isForeground } = device.getState();
    if (!isOnline || !isForeground) return options.onDisconnect(null);
    const socket = transport.openSocket(options.url.replace(/^http/, 'ws'), {
      onOpen() {
        if (socket !== currentSocket || !options.firstMessage) return;
        socket.send(JSON.stringify(options.firstMessage));
      },
      onMessage(text) {
        if (socket !== currentSocket) return;
        failureCount = 0;
        if (options.idleTimeoutMs) timer.start(() => handleFailure(null), options.idleTimeoutMs);
        else timer.stop();
        options.onMessage(parseJson(text));
      },
      onClose(code) {
        if (socket === currentSocket) handleFailure(code);
      },
    });
    currentSocket = socket;
    timer.start(() => handleFailure(null), FIRST_MESSAGE_TIMEOUT_MS);
  }

  const unsubscribeFromDevice = device.subscribe(connect);
  connect();
  return () => {
    unsubscribeFromDevice();
    closeSocket();
  };
}
