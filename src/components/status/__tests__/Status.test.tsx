import * as Clipboard from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/constants/time';

import { buildPosition, buildStatus, getIsoTime } from '../../../../test/builders';
import {
  advanceTime,
  applyChange,
  fillField,
  pressButton,
  renderApp,
} from '../../../../test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const COORDINATES = '46.52300, -121.45120';

function renderStatus(overrides = {}) {
  return renderApp('/watched-trips/token', {
    data: { statuses: { token: buildStatus(overrides) } },
  });
}

function buildStatusPosition(ageMinutes: number, description = 'Within 8 m') {
  const position = buildPosition({ recorded_at: getIsoTime(-ageMinutes * MINUTE_MS) });
  return { ...position, time_label: '1:05 PM PDT', coordinates_label: COORDINATES, description };
}

describe('details', () => {
  it('says when no position was reported', async () => {
    await renderStatus();
    expect(await screen.findByText('No position reported')).toBeOnTheScreen();
  });

  it('shows a precise position beside a newer imprecise one', async () => {
    await renderStatus({
      last_position: buildStatusPosition(5, 'Within 2.2 km'),
      last_precise_position: buildStatusPosition(60),
    });
    expect(await screen.findByText(/Within 2.2 km/)).toBeOnTheScreen();
    expect(screen.getByText(/Within 8 m/)).toBeOnTheScreen();
  });

  it('keeps counting the age of the last position', async () => {
    await renderStatus({ last_position: buildStatusPosition(107) });
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('1 h 48 min ago')).toBeOnTheScreen();
  });

  it('copies coordinates', async () => {
    await renderStatus({ last_position: buildStatusPosition(5) });
    await pressButton('Copy: Last position');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(COORDINATES);
  });

  it('shares the dispatcher facts without the status link', async () => {
    const dispatcher_facts = [{ label: 'Vehicle', value: 'Green Subaru', is_copyable: false }];
    const { fakes } = await renderStatus({ dispatcher_facts });
    await pressButton('Share details');
    expect(fakes.system.state.sharedTexts).toEqual(['Vehicle: Green Subaru']);
  });
});

describe('actions', () => {
  it('states the meaning of "reached" before it records anything', async () => {
    const { api } = await renderStatus();
    await pressButton('I reached them');
    expect(screen.getByText(/This ends the alert for everyone/)).toBeOnTheScreen();
    expect(api.findRequests('POST /status/token/reached')).toEqual([]);
  });

  it('undoes "reached"', async () => {
    await renderStatus();
    await pressButton('I reached them');
    await pressButton('Yes, end the alert');
    await pressButton(/^Undo/);
    await pressButton('Turn it back on');
    expect(await screen.findByRole('button', { name: 'I reached them' })).toBeOnTheScreen();
  });

  it('sends the note with "I called for help"', async () => {
    const { api } = await renderStatus();
    await pressButton('I called for help');
    await fillField(/^Note/, ' Reference 4471 ');
    await pressButton('Yes, I called');
    expect(api.findRequests('POST /status/token/help-called')).toMatchObject([
      { body: { note: 'Reference 4471' } },
    ]);
  });

  it('keeps the note and shows the failure if the action is not sent', async () => {
    const { fakes } = await renderStatus();
    await pressButton('I reached them');
    await fillField(/^Note/, 'At the car');
    await applyChange(() => fakes.network.setOnline(false));
    await pressButton('Yes, end the alert');
    expect(await screen.findByText(/^Can’t reach Bydusk/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('At the car')).toBeOnTheScreen();
  });

  it('keeps a note being typed when a live update ends the trip', async () => {
    const { api } = await renderStatus();
    await pressButton('I called for help');
    await fillField(/^Note/, 'Reference 4471');
    const endedStatus = buildStatus({ headline: 'Jonas is back', available_actions: [] });
    await applyChange(() => api.publishStatus('token', endedStatus));
    expect(await screen.findByText(/This just changed: Jonas is back/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Reference 4471')).toBeOnTheScreen();
  });
});

describe('connection', () => {
  it('shows a lost connection until the socket reconnects', async () => {
    const { api } = await renderStatus();
    await applyChange(() => api.closeSockets('/status/token/live', 1006));
    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  it('stops reassuring when the deadline passes without a connection', async () => {
    const { fakes } = await renderStatus({
      state: 'active',
      severity: 'info',
      suggested_steps: ['Nothing yet.'],
      return_at: getIsoTime(MINUTE_MS),
      deadline_at: getIsoTime(MINUTE_MS),
    });
    await applyChange(() => fakes.network.setOnline(false));
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText('Jonas may be overdue')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing yet.')).toBeNull();
  });

  it('hides the trip as soon as access is revoked', async () => {
    const { api } = await renderStatus({ last_position: buildStatusPosition(5) });
    await screen.findByText(COORDINATES);
    await applyChange(() => api.publishStatus('token', null));
    expect(await screen.findByText('Not available')).toBeOnTheScreen();
    expect(screen.queryByText(COORDINATES)).toBeNull();
  });
});
