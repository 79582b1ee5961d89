import { expect, type Page } from '@playwright/test';

import type { CreateTripRequest, PositionReport } from '@/types/api.generated';

import { getTimeFromNow, type Api } from '../support/api';
import { test as baseTest } from '../support/fixtures';
import { findLink, type Inbox } from '../support/inbox';

export { expect };

export type Scenarios = ReturnType<typeof createScenarios>;
type TripScenario = Awaited<ReturnType<Scenarios['startTrip']>>;

export interface TripOptions extends Partial<CreateTripRequest> {
  travellerName?: string;
  otherContactName?: string;
}

const DEPARTURE_PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <path fill="#cfe3f5" d="M0 0h800v600H0z"/><path fill="#8aa57c" d="M0 330l220-150 200 130 160-90 220 140v240H0z"/>
  <rect x="300" y="215" width="90" height="170" rx="30" fill="#1d4ed8"/><circle cx="410" cy="160" r="42" fill="#c68a63"/>
  <path fill="#334155" d="M362 380h44v190h-44zm54 0h44v190h-44z"/><rect x="350" y="205" width="122" height="200" rx="38" fill="#dc2626"/></svg>`;

function createPosition(overrides: Partial<PositionReport> = {}): PositionReport {
  return {
    lat: 46.523,
    lon: -121.4512,
    accuracy_m: 8,
    recorded_at: getTimeFromNow(0),
    ...overrides,
  };
}

/** A curved track from the default start point to the default position, 107 minutes ago. */
function createTrack(pointCount = 40) {
  return Array.from({ length: pointCount }, (_, index) => {
    const progress = index / (pointCount - 1);
    return createPosition({
      lat: 46.5033 + 0.0197 * progress + 0.0022 * Math.sin(progress * 3 * Math.PI),
      lon: -121.4798 + 0.0286 * progress,
      recorded_at: getTimeFromNow(-107 - (1 - progress) * 300),
      battery_level: 0.34,
    });
  });
}

function createScenarios(api: Api, inbox: Inbox, page: Page) {
  async function inviteContact(...responses: ('accept' | 'decline' | 'opt-out')[]) {
    const traveller = await api.createUser();
    const contact = await traveller.inviteContact('Dad');
    for (const response of responses) {
      await api.http.post(`/invites/${contact.invite.token}/${response}`);
    }
    return { traveller, contact, invite: contact.invite };
  }

  /** The returned link belongs to `viewer`, who is named Dad. */
  async function startTrip({ travellerName, otherContactName, ...overrides }: TripOptions = {}) {
    const traveller = await api.createUser(travellerName);
    const viewer = await traveller.addAcceptedContact('Dad');
    const otherContact = await traveller.addAcceptedContact(otherContactName ?? 'Sam');
    const trip = await traveller.startTrip([viewer, otherContact], {
      route_description: 'Up the east ridge to the lookout, down by Snow Lake.',
      gear_description: 'Red shell jacket, grey trousers, blue 30 L pack, headlamp.',
      vehicle_description: 'Green Subaru Outback, WA plate BKR 4821',
      send_plan: true,
      ...overrides,
    });
    const waitForStatusLink = async (address: string) =>
      findLink(await inbox.waitForEmail(address, /./, 1), 'status');
    const link = await waitForStatusLink(viewer.contact_email);
    const otherLink = await waitForStatusLink(otherContact.contact_email);
    return {
      traveller,
      viewer,
      otherContact,
      trip,
      link,
      otherLink,
      uploadPosition: (position?: Partial<PositionReport>) =>
        traveller.uploadPositions(trip.id, [createPosition(position)]),
      recordOtherContactAction: (action: 'reached' | 'help-called', note?: string) =>
        api.http.post(`/status/${otherLink.token}/${action}`, { note }),
      waitForOwnerLink: async () => findLink(await inbox.waitForEmail(traveller.email), 'trips'),
    };
  }

  async function startOverdueTrip(options: TripOptions = {}) {
    const times = { started_at: getTimeFromNow(-412), return_at: getTimeFromNow(-52) };
    const scenario = await startTrip({ ...times, send_plan: false, ...options });
    const alertedContact = { alert_status: 'sent' };
    await expect
      .poll(scenario.traveller.getLatestTrip)
      .toMatchObject({ contacts: [alertedContact, alertedContact] });
    return scenario;
  }

  async function uploadTrackAndPhoto({ traveller, trip }: TripScenario) {
    const photoPage = await page.context().newPage();
    await photoPage.setContent(DEPARTURE_PHOTO_SVG);
    const photo = new Uint8Array(await photoPage.locator('svg').screenshot({ scale: 'css' }));
    await photoPage.close();
    const form = new FormData();
    form.append('photo', new Blob([photo]), 'photo.png');
    await traveller.http.put(`/trips/${trip.id}/photo`, form);
    await traveller.uploadPositions(trip.id, createTrack());
  }

  return { inviteContact, startTrip, startOverdueTrip, uploadTrackAndPhoto };
}

export async function openLivePage(page: Page, url: string) {
  await page.goto(url);
  await expect(page.getByText('Page is live')).toBeVisible();
}

export const test = baseTest.extend<{ scenarios: Scenarios }>({
  scenarios: ({ api, inbox, page }, provide) => provide(createScenarios(api, inbox, page)),
});
