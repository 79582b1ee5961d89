import fs from 'node:fs';
import vm from 'node:vm';

import { buildWeather } from '../../../test/builders';
import {
  buildWidgetTrip,
  DEADLINE_AT_MS,
  NOON_MS,
  RETURN_AT_MS,
  UNSENT_BACK,
  UNSENT_START,
} from '../../../test/native/widgetTrip';
import { buildWidgetContent } from '../content';
import { IosWidget } from '../IosWidget';
import { buildLiveActivityProps, LiveActivity } from '../LiveActivity';
import { PALETTES } from '../palettes';

// Built by the pretest:app script. The iOS extension evaluates the same file.
const runtime = vm.createContext({});
vm.runInContext(
  fs.readFileSync('node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle', 'utf8'),
  runtime,
);

function renderLayout(layoutSource, props, environment) {
  vm.runInContext(`globalThis.__expoWidgetLayout = (${layoutSource})`, runtime);
  const tree = runtime.__expoWidgetRender(props, { colorScheme: 'light', ...environment });
  return JSON.parse(JSON.stringify(tree));
}

function findPropValues(node, type, propName) {
  if (!node?.props) return [];
  if (node.type === type) return [node.props[propName] ?? []].flat();
  return [node.props.children].flat().flatMap((child) => findPropValues(child, type, propName));
}

const getText = (node) => findPropValues(node, 'TextView', 'text').join('\n');

function renderActivity(overrides, nowMs = NOON_MS, environment = {}) {
  const props = buildLiveActivityProps(buildWidgetTrip(overrides), nowMs, RETURN_AT_MS);
  return renderLayout(LiveActivity, props, environment);
}

function renderWidget(state, atMs = NOON_MS, environment = {}) {
  const content = buildWidgetContent({ trip: null, weather: null, ...state }, atMs);
  return renderLayout(IosWidget, { content, palettes: PALETTES }, environment);
}

const TRIP_STATES = [
  { name: 'running', overrides: {}, atMs: NOON_MS, expected: 'Back by' },
  { name: 'past return', overrides: {}, atMs: RETURN_AT_MS, expected: 'Past return time' },
  { name: 'overdue', overrides: {}, atMs: DEADLINE_AT_MS, expected: 'Overdue' },
  { name: 'unsent start', overrides: UNSENT_START, atMs: NOON_MS, expected: UNSENT_START.warning },
  { name: 'unsent back', overrides: UNSENT_BACK, atMs: NOON_MS, expected: UNSENT_BACK.warning },
];

describe.each(TRIP_STATES)('$name', ({ overrides, atMs, expected }) => {
  it.each(['banner', 'bannerSmall', 'expandedBottom'])('is stated in %s', (region) => {
    expect(getText(renderActivity(overrides, atMs)[region])).toContain(expected);
  });

  it('is stated in the home-screen widget', () => {
    expect(getText(renderWidget({ trip: buildWidgetTrip(overrides) }, atMs))).toContain(expected);
  });
});

describe('Live Activity', () => {
  it.each(['banner', 'compactTrailing', 'expandedTrailing'])('has a timer in %s', (region) => {
    const [timerInterval] = findPropValues(renderActivity()[region], 'TextView', 'timerInterval');
    expect(timerInterval.upper).toBe(RETURN_AT_MS);
  });

  it.each(['compactLeading', 'minimal'])('warns of an unsent start in %s', (region) => {
    expect(renderActivity(UNSENT_START)[region].props.systemName).toContain('exclamationmark');
  });

  it('switches to the past-return state when it becomes stale', () => {
    const { banner } = renderActivity({}, NOON_MS, { isStale: true });
    expect(getText(banner)).toContain('Past return time');
  });

  it('links to "+30 min" and "I’m back"', () => {
    const { extendUrl, backUrl } = buildWidgetTrip();
    expect(findPropValues(renderActivity().banner, 'LinkView', 'destination')).toEqual([
      extendUrl,
      backUrl,
    ]);
  });

  it('links only to the trip while "I’m back" is unsent', () => {
    const { banner } = renderActivity(UNSENT_BACK);
    expect(findPropValues(banner, 'LinkView', 'destination')).toEqual([buildWidgetTrip().openUrl]);
  });

  it('stays under the 4 KB limit with the longest title', () => {
    const trip = buildWidgetTrip({ ...UNSENT_START, title: '🥾'.repeat(100) });
    const props = buildLiveActivityProps(trip, NOON_MS, RETURN_AT_MS);
    expect(Buffer.byteLength(JSON.stringify({ props: JSON.stringify(props) }))).toBeLessThan(4096);
  });
});

describe('home-screen widget', () => {
  it('shows the forecast between trips', () => {
    const weather = {
      startPointLabel: 'Trailhead',
      brief: buildWeather({ date: '2027-10-10', condition: 'fog' }),
    };
    expect(getText(renderWidget({ weather }))).toMatch(/Trailhead.*Fog.*Sunset/s);
  });

  it('offers a trip without a forecast', () => {
    expect(getText(renderWidget({}))).toContain('Tap to start a trip');
  });

  it('renders a placeholder without props', () => {
    expect(getText(renderLayout(IosWidget, {}, {}))).toBe('Bydusk');
  });

  it('uses the dark palette in dark mode', () => {
    const tree = renderWidget({}, NOON_MS, { colorScheme: 'dark' });
    expect(JSON.stringify(tree)).toContain(PALETTES.dark.content);
  });
});
