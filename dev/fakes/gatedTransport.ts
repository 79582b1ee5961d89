import { AxiosError } from 'axios';

import { defaultTransport, type Transport } from '@/services/transport';

import type { FakeNetwork } from './deviceState';

const ABNORMAL_CLOSE_CODE = 1006;

/** Blocks all traffic while `network` is offline, including responses to requests already sent. */
export function createGatedTransport(
  network: FakeNetwork,
  transport: Transport = defaultTransport,
): Transport {
  function assertOnline(): void {
    if (!network.state.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }

  return {
    async httpAdapter(config) {
      assertOnline();
      return transport.httpAdapter(config).finally(assertOnline);
    },
    openSocket(url, handlers) {
      if (!network.state.isOnline) {
        const timeoutId = setTimeout(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
        return { send: assertOnline, close: () => clearTimeout(timeoutId) };
      }
      return transport.openSocket(url, {
        ...handlers,
        onMessage(text) {
          if (network.state.isOnline) handlers.onMessage(text);
        },
      });
    },
  };
}
