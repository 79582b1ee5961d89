import * as fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { getIsoTime } from '../../../test/builders';
import { errorResponse, flushPromises, NETWORK_FAILURE } from '../../../test/createTestServices';
import {
  advanceBy,
  createScenario,
  getTimeMs,
  installScenarioClock,
  type Scenario,
} from '../../../test/tripScenario';

installScenarioClock();

const FAULTS = {
  none: (handleRequest) => handleRequest(),
  lostRequest: () => NETWORK_FAILURE,
  lostResponse: (handleRequest) => handleRequest() && NETWORK_FAILURE,
  hangingResponse: (handleRequest) => handleRequest() && new Promise(() => {}),
  serverError: () => errorResponse(500, 'Server error'),
};

const COMMANDS = {
  start: (app) => app.startTrip({ return_at: getIsoTime(HOUR_MS) }),
  extend: (app) => app.services.currentTrip.extendBy(30),
  checkin: (app) => app.services.currentTrip.checkIn(),
  back: (app) => app.services.currentTrip.endTrip(),
  cancel: (app) => app.services.currentTrip.cancelTrip(),
};

const isSignedIn = (app: Scenario) => app.services.stores.session.getState().user !== null;

const EVENTS = {
  toggleSignal: (app) => app.setOnline(!app.fakes.network.state.isOnline),
  toggleForeground: (app) => app.setForeground(!app.fakes.appState.isForeground()),
  restart: (app) => app.restart(),
  expireSession: (app) => app.api.data.sessionTokens.splice(0),
  signIn: (app) =>
    app.fakes.network.state.isOnline && !isSignedIn(app) && app.services.session.signIn(),
  runTimers: () => advanceBy(35 * SECOND_MS),
  suspendProcess: () => jest.setSystemTime(Date.now() + 50 * MINUTE_MS),
};

const pickKey = (options: object) => fc.constantFrom(...Object.keys(options));
const getAppliedKeys = ({ api }: Scenario) =>
  [...api.data.trips].reverse().flatMap(({ events }) => events.map(({ id }) => id));

function assertNoFalseAssurance(app: Scenario) {
  const trip = app.getTrip();
  const serverTrip = app.api.data.trips.find(({ id }) => id === trip?.id);
  if (trip?.isStartConfirmed) {
    const serverDeadlineMs = Date.parse(serverTrip.deadline_at);
    expect(serverDeadlineMs).toBeGreaterThanOrEqual(trip.deadlineAtMs);
    expect(serverDeadlineMs).toBeLessThanOrEqual(trip.unsent?.latestAlertAtMs ?? trip.deadlineAtMs);
  }
  if (trip && !trip.unsent) expect(serverTrip.ended_at === null).toBe(trip.isInProgress);
  if (!trip && isSignedIn(app)) expect(app.api.data.trips).toEqual([]);

  const widgetTrip = app.fakes.widgetBridge.state.trip;
  if (widgetTrip?.isAlertSet) {
    expect(Date.parse(serverTrip.deadline_at)).toBeGreaterThanOrEqual(widgetTrip.deadlineAtMs);
  }
}

async function runSteps(steps: string[], faults: string[]) {
  jest.clearAllTimers();
  jest.setSystemTime(getTimeMs('10:00'));
  const app = await createScenario();
  const remainingFaults = [...faults];
  const skippedKeys = new Set();
  app.api.override('*', ({ idempotencyKey, path }, handleRequest) => {
    const fault = (idempotencyKey && remainingFaults.shift()) ?? 'none';
    if (fault === 'serverError' && /extend|checkin/.test(path)) skippedKeys.add(idempotencyKey);
    return FAULTS[fault](handleRequest);
  });
  const submittedCommands = [];
  const prematureConfirmations = [];

  for (const step of steps) {
    const isInProgress = ['start', 'extend', 'checkin'].includes(submittedCommands.at(-1)?.kind);
    if (step in EVENTS) {
      await EVENTS[step](app);
    } else if (isSignedIn(app) && !(isInProgress && step === 'start')) {
      const kind = isInProgress ? step : 'start';
      const outcome = COMMANDS[kind](app);
      const command = app.getRecord().commands.at(-1);
      submittedCommands.push(command);
      void outcome.then(({ status }) => {
        const isApplied = getAppliedKeys(app).includes(command.idempotencyKey);
        if (status === 'confirmed' && !isApplied) prematureConfirmations.push(kind);
      });
    }
    await flushPromises();
    assertNoFalseAssurance(app);
  }

  remainingFaults.length = 0;
  await app.setOnline(true);
  await app.setForeground(true);
  await advanceBy(2 * MINUTE_MS);
  await EVENTS.signIn(app);
  await advanceBy(2 * MINUTE_MS);

  const omitSkipped = (keys: string[]) => keys.filter((key) => !skippedKeys.has(key));
  const getKeys = (commands) => commands.map(({ idempotencyKey }) => idempotencyKey);
  const runningTripId = app.api.data.trips.find((trip) => trip.ended_at === null)?.id;
  const runningTripKeys = getKeys(
    submittedCommands.filter(({ tripId }) => tripId === runningTripId),
  );
  expect(omitSkipped(getAppliedKeys(app))).toEqual(omitSkipped(getKeys(submittedCommands)));
  expect(getAppliedKeys(app)).toEqual(expect.arrayContaining(runningTripKeys));
  expect(prematureConfirmations).toEqual([]);
  expect(app.getRecord()).toMatchObject({ commands: [], rejection: null });
  app.terminate();
}

it(
  'applies each command once, in order unless skipped, and shows none as done before the server has',
  async () => {
    const steps = fc.array(fc.oneof(pickKey(COMMANDS), pickKey(EVENTS)), {
      maxLength: 30,
      size: 'max',
    });
    const faults = fc.array(pickKey(FAULTS), { maxLength: 20, size: 'max' });

    await fc.assert(fc.asyncProperty(steps, faults, runSteps), { seed: 20271009, numRuns: 150 });
  },
  5 * MINUTE_MS,
);
