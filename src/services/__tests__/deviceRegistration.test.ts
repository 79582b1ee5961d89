import { createTestServices, NETWORK_FAILURE } from '../../../test/createTestServices';
import { createScenario, installScenarioClock } from '../../../test/tripScenario';

installScenarioClock();

async function setPermissionInSettings(app, status) {
  await app.setForeground(false);
  app.fakes.notifier.setState({ permission: { status, canScheduleExactAlarms: true } });
  await app.setForeground(true);
}

it('registers no push token before notifications are permitted', async () => {
  const { api } = await createTestServices();

  expect(api.data.pushToken).toBeNull();
});

it('registers the push token once notifications are permitted', async () => {
  const { api, fakes } = await createScenario();

  expect(api.data.pushToken).toBe(fakes.pushToken.state.token);
});

it('does not repeat an unchanged registration', async () => {
  const app = await createScenario();

  await setPermissionInSettings(app, 'granted');

  expect(app.api.findRequests('PUT /account/device')).toHaveLength(1);
});

it('unregisters after the permission is revoked', async () => {
  const app = await createScenario();

  await setPermissionInSettings(app, 'denied');

  expect(app.api.data.pushToken).toBeNull();
});

it('unregisters after a revocation without signal and a restart', async () => {
  const app = await createScenario();
  await app.setOnline(false);
  await setPermissionInSettings(app, 'denied');
  await app.restart();

  await app.setOnline(true);

  expect(app.api.data.pushToken).toBeNull();
});

it('registers again after an unregistration whose response was lost', async () => {
  const app = await createScenario();
  app.api.override('DELETE /account/device', (_request, handleRequest) => {
    handleRequest();
    return NETWORK_FAILURE;
  });
  await setPermissionInSettings(app, 'denied');

  await setPermissionInSettings(app, 'granted');

  expect(app.api.data.pushToken).toBe(app.fakes.pushToken.state.token);
});
