import { DAY_MS, MINUTE_MS } from '@/constants/time';

import { buildContact, buildStartPoint, buildTrip } from '../../../test/builders';
import {
  createTripPlan,
  resolveTripDraft,
  type TripDraftEdits,
  type TripDraftSources,
} from '../tripDraft';

const NOW_MS = Date.parse('2027-10-09T07:53:00Z');

function createDraft(edits: TripDraftEdits = {}, sources: Partial<TripDraftSources> = {}) {
  return resolveTripDraft(edits, {
    sourceTrip: buildTrip({
      planned_duration_min: 360,
      route_description: 'East ridge',
      gear_description: 'Red jacket',
      vehicle_description: 'Green Subaru',
    }),
    contacts: [buildContact(), buildContact({ contact_name: 'Dad' })],
    recentPoints: [buildStartPoint({ label: 'Snow Lake', lat: 47, lon: -121 })],
    defaultGraceMin: 30,
    ...sources,
  });
}

describe('resolveTripDraft', () => {
  it('inherits the route and the vehicle, but not the clothing', () => {
    expect(createDraft()).toMatchObject({
      routeName: 'Eagle Ridge loop',
      routeDescription: 'East ridge',
      vehicleDescription: 'Green Subaru',
      gearDescription: '',
    });
  });

  it('drops inherited text about the place when the point moves away', () => {
    expect(createDraft({ coordinatesText: '40, -105' })).toMatchObject({
      startLabel: '',
      routeName: '',
      routeDescription: '',
    });
  });

  it('repeats a five-day duration from the same start point', () => {
    const sourceTrip = buildTrip({ planned_duration_min: 7200 });
    expect(createDraft({}, { sourceTrip }).returnTime).toEqual({ durationMin: 7200 });
  });

  it('limits an inherited duration to six hours when the point moves away', () => {
    const sourceTrip = buildTrip({ planned_duration_min: 7200 });
    const draft = createDraft({ coordinatesText: '40, -105' }, { sourceTrip });
    expect(draft.returnTime).toEqual({ durationMin: 360 });
  });

  it('keeps typed text when the point moves away', () => {
    const draft = createDraft({ coordinatesText: '40, -105', routeName: 'Mesa trail' });
    expect(draft.routeName).toBe('Mesa trail');
  });

  it('drops the inherited route description when the route name changes', () => {
    expect(createDraft({ routeName: 'Lake loop' }).routeDescription).toBe('');
  });

  it('names a point 60 m from a recent point after it', () => {
    expect(createDraft({ coordinatesText: '47.00054, -121' }).startLabel).toBe('Snow Lake');
  });

  it('selects the contacts of the source trip', () => {
    expect(createDraft().contactIds).toEqual(['contact-sam']);
  });

  it('deselects a chosen contact who has opted out', () => {
    const contacts = [buildContact({ state: 'declined' })];
    expect(createDraft({ contactIds: ['contact-sam'] }, { contacts }).selectedContacts).toEqual([]);
  });

  it.each([
    [15, 15],
    [45, 45],
    [50, 45],
    [360, 360],
    [365, 360],
    [367, 375],
  ])('repeats a planned duration of %i minutes as %i', (planned_duration_min, expected) => {
    const sourceTrip = buildTrip({ planned_duration_min });
    expect(createDraft({}, { sourceTrip }).defaultDurationMin).toBe(expected);
  });
});

describe('createTripPlan', () => {
  it('rounds the return time of a duration up to five minutes', () => {
    expect(createTripPlan(createDraft(), NOW_MS).plan?.return_at).toBe('2027-10-09T13:55:00.000Z');
  });

  it('labels an unnamed point with its coordinates', () => {
    const { plan } = createTripPlan(createDraft({ coordinatesText: '40 N 105 W' }), NOW_MS);
    expect(plan?.start_point.label).toBe('40.00000, -105.00000');
  });

  it.each([15 * MINUTE_MS, 7 * DAY_MS])('accepts a return time %i ms ahead', (offsetMs) => {
    const draft = createDraft({ returnTime: { returnAtMs: NOW_MS + offsetMs } });
    expect(createTripPlan(draft, NOW_MS).errorMessage).toBeUndefined();
  });

  it.each<[string, TripDraftEdits]>([
    ['Choose at least one contact', { contactIds: [] }],
    ['Choose a start point', { coordinatesText: '' }],
    ['Shorten the text that is too long', { gearDescription: 'x'.repeat(501) }],
    [
      'Pick a return time at least 15 minutes from now.',
      { returnTime: { returnAtMs: NOW_MS + 14 * MINUTE_MS } },
    ],
    ['Pick a return time within 7 days.', { returnTime: { returnAtMs: NOW_MS + 7 * DAY_MS + 1 } }],
  ])('refuses with "%s"', (errorMessage, edits) => {
    expect(createTripPlan(createDraft(edits), NOW_MS)).toEqual({ errorMessage });
  });
});
