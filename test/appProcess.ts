import type { Adapters } from '@/adapters';
import { createServices, type ServiceOptions } from '@/services';

/** Creates services that `terminate` stops as a killed process stops: no later call has an effect. */
export function launchAppProcess({ apiUrl, adapters, transport }: Required<ServiceOptions>) {
  let isTerminated = false;

  function guardCalls<Target>(target: Target): Target {
    if (typeof target !== 'object' || target === null) return target;
    return new Proxy(target, {
      get(object, name) {
        const value = Reflect.get(object, name);
        if (typeof value !== 'function') return value;
        return (...args: unknown[]) =>
          isTerminated ? new Promise(() => {}) : value.apply(object, args);
      },
    });
  }

  const { MapView, DateTimePicker, ...deviceAdapters } = adapters;
  const guardedEntries = Object.entries(deviceAdapters).map(([name, adapter]) => [
    name,
    guardCalls(adapter),
  ]);
  const services = createServices({
    apiUrl,
    adapters: { ...Object.fromEntries(guardedEntries), MapView, DateTimePicker } as Adapters,
    transport: { ...transport, httpAdapter: guardCalls(transport).httpAdapter },
  });

  return {
    services,
    terminate() {
      isTerminated = true;
      services.dispose();
    },
  };
}
