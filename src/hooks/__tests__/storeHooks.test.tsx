import { act, renderHook } from '@testing-library/react-native';

import {
  advanceTo,
  createTripScenario,
  getIsoTimeAt,
  installScenarioClock,
} from '../../../test/tripScenario';
import { useCurrentTrip } from '../useCurrentTrip';
import { ServicesContext } from '../useServices';
import { useTracking } from '../useTracking';

installScenarioClock();

function renderWithServices({ services }, useHook) {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return renderHook(useHook, { wrapper });
}

it('re-renders useCurrentTrip only at phase boundaries', async () => {
  const app = await createTripScenario({ return_at: getIsoTimeAt('10:30') });
  const renderedPhases = [];
  renderWithServices(app, function useRenderLog() {
    renderedPhases.push(useCurrentTrip().phase);
  });

  for (const time of ['10:07', '10:14', '10:15', '10:29', '10:30', '10:44', '10:45', '10:59']) {
    await act(() => advanceTo(time));
  }

  expect(renderedPhases).toEqual(['running', 'nearlyDue', 'grace', 'overdue']);
});

it.each([
  [{ status: 'denied' }, 'denied'],
  [{ status: 'denied', isServiceEnabled: false }, 'serviceDisabled'],
  [{ isPrecise: false }, 'approximate'],
  [{}, 'noFix'],
])('reports the permission %j as the location issue %s', async (changes, expectedKind) => {
  const app = await createTripScenario();
  const { location } = app.fakes;
  location.setState({ permission: { ...location.state.permission, ...changes } });
  await app.restart();

  const { result } = renderWithServices(app, useTracking);

  expect(result.current.issue.kind).toBe(expectedKind);
});
