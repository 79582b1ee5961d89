import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { flushPromises } from '../../../test/createTestServices';
import { createScenario, installScenarioClock } from '../../../test/tripScenario';

installScenarioClock();

const getSkewMin = ({ services }) => services.stores.sync.getState().clockSkewMin;

async function syncWithClockOffset({ api, services }, offsetMin) {
  api.setClockOffset(offsetMin * MINUTE_MS);
  await services.currentTrip.retryNow();
}

it.each([
  [-20, 20],
  [90, -90],
  [-2, 0],
  [2, 0],
])('reports a server offset of %i min as a skew of %i min', async (offsetMin, expectedSkewMin) => {
  const app = await createScenario();

  await syncWithClockOffset(app, offsetMin);

  expect(getSkewMin(app)).toBe(expectedSkewMin);
});

it('clears the skew once the clock is corrected', async () => {
  const app = await createScenario();
  await syncWithClockOffset(app, 20);

  await syncWithClockOffset(app, 0);

  expect(getSkewMin(app)).toBe(0);
});

it('does not report a suspension during a request as skew', async () => {
  const app = await createScenario();
  const sendResponse = app.delayNextResponse('GET /contacts');
  const request = app.services.contacts.listContacts();
  await flushPromises();
  jest.setSystemTime(Date.now() + HOUR_MS);

  await Promise.all([sendResponse(), request]);

  expect(getSkewMin(app)).toBe(0);
});
