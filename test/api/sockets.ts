import type { SocketHandlers, Transport } from '@/services/transport';

import type { ApiData } from './types';

export function createSocketServer(data: ApiData) {
  const connections = new Set<{ path: string; handlers: SocketHandlers }>();
  const findConnections = (path: string) =>
    [...connections].filter((connection) => connection.path === path);

  function sendMessage(path: string, message: unknown): void {
    findConnections(path).forEach(({ handlers }) => handlers.onMessage(JSON.stringify(message)));
  }

  function closeSockets(path: string, code: number): void {
    for (const connection of findConnections(path)) {
      connections.delete(connection);
      connection.handlers.onClose(code);
    }
  }

  const openSocket: Transport['openSocket'] = (url, handlers) => {
    const path = url.replace(/^wss:\/\/[^/]+/, '');
    const connection = { path, handlers };
    connections.add(connection);
    void Promise.resolve().then(() => {
      handlers.onOpen();
      if (path === '/live') return;
      const status = data.statuses[path.split('/')[2] ?? ''];
      if (status) sendMessage(path, status);
      else closeSockets(path, 4404);
    });
    return {
      send(text) {
        const isAuthorized = data.sessionTokens.includes(JSON.parse(text).session_token);
        if (isAuthorized) sendMessage(path, { topic: 'ready' });
        else closeSockets(path, 4401);
      },
      close: () => connections.delete(connection),
    };
  };

  return {
    openSocket,
    sendMessage,
    closeSockets,
    countSockets: (path: string) => findConnections(path).length,
  };
}
