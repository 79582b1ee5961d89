import { inspect } from 'node:util';

import {
  createTestServices,
  errorResponse,
  NETWORK_FAILURE,
} from '../../../test/createTestServices';
import { installScenarioClock } from '../../../test/tripScenario';
import { getErrorMessage } from '../apiError';

installScenarioClock();

async function getRequestError(response) {
  const { api, services } = await createTestServices();
  api.override('POST /status/:id/reached', () => response);
  return services.status
    .recordAction('secret-token', 'reached', 'secret note')
    .catch((error) => error);
}

it.each([
  ['the API’s error', errorResponse(409, 'This trip isn’t overdue.'), 'This trip isn’t overdue.'],
  ['no response', NETWORK_FAILURE, 'Can’t reach Bydusk. Check your signal and try again.'],
  [
    'a proxy’s error page',
    { status: 502, body: '<h1>Bad Gateway</h1>' },
    'Bydusk isn’t responding right now. Try again in a moment.',
  ],
])('gives users a message for %s', async (_description, response, expectedMessage) => {
  expect(getErrorMessage(await getRequestError(response))).toBe(expectedMessage);
});

it('does not show users the message of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});

it('keeps the URL, the tokens and the request body out of errors', async () => {
  const error = await getRequestError(errorResponse(409, 'Sam has already reached them.'));

  expect(error.message).toBe('API responded with status 409');
  expect(inspect(error, { depth: null })).not.toMatch(/secret|Bearer/);
});

it('sends a token from a deep link as one path segment', async () => {
  const { api, services } = await createTestServices();

  await expect(services.invites.linkInvite('../trips/1/back?')).rejects.toMatchObject({
    status: 404,
  });

  expect(api.requests.at(-1).path).toBe('/invites/..%2Ftrips%2F1%2Fback%3F/link');
});

it('authorizes the owner’s photo with a header', async () => {
  const { api, services } = await createTestServices();

  expect(services.trips.getPhotoSource('trip-1')).toEqual({
    uri: 'https://api.bydusk.test/trips/trip-1/photo',
    headers: { Authorization: `Bearer ${api.data.sessionTokens[0]}` },
  });
});
