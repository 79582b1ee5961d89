import { shallow } from 'zustand/vanilla/shallow';

import { createSerialTask, type SerialTask } from '@/utils/serialTask';

import type { ServiceContext } from './context';

/**
 * Returns a task that keeps the push token registered only while notifications are permitted.
 * Without permission a push is never displayed, so the server must not list push as a channel.
 */
export function createDeviceRegistrationTask(context: ServiceContext): SerialTask {
  const { adapters, endpoints, stores, reportError } = context;
  let appliedInputs: unknown[] | null = null;

  return createSerialTask(async () => {
    const { token } = stores.session.getState();
    const isPermitted = stores.permissions.getState().notifications.status === 'granted';
    const inputs = [token, isPermitted];
    if (!token || shallow(inputs, appliedInputs)) return;
    // After a failed request, the server's registration is unknown.
    appliedInputs = null;

    const pushToken = isPermitted ? await adapters.pushToken.getToken() : null;
    if (pushToken) await endpoints.account.registerDevice({ push_token: pushToken });
    else await endpoints.account.unregisterDevice();
    appliedInputs = inputs;
  }, reportError);
}
