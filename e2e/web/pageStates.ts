import { getTimeFromNow, type Api } from '../support/api';
import type { Scenarios, TripOptions } from './scenarios';

interface Fixtures {
  api: Api;
  scenarios: Scenarios;
  serverUrl: string;
}

function repeatToLength(text: string, length: number) {
  return text.repeat(length).slice(0, length).trim();
}

const LONGEST_NOTE = repeatToLength('Past the second footbridge, keep left.\n', 500);
const LONGEST_TEXT_OPTIONS: TripOptions = {
  travellerName: repeatToLength('Wolfeschlegelsteinhausen', 100),
  otherContactName: repeatToLength('مريم عبد الرحمن 🥾 ', 95),
  route_name: repeatToLength('Eagle Ridge and Snow Lake ', 100),
  start_point: { label: repeatToLength('North trailhead ', 100), lat: 46.5033, lon: -121.4798 },
  route_description: LONGEST_NOTE,
  gear_description: LONGEST_NOTE,
  vehicle_description: LONGEST_NOTE,
};

/** For each page state, a function that arranges it and resolves to the page's URL. */
export const PAGE_STATES = {
  'invite-pending': async ({ scenarios }) => (await scenarios.inviteContact()).invite.url,
  'invite-accepted': async ({ scenarios }) =>
    `${(await scenarios.inviteContact('accept')).invite.url}?result=accepted`,
  'invite-already-accepted': async ({ scenarios }) =>
    (await scenarios.inviteContact('accept')).invite.url,
  'invite-opt-out-sheet': async ({ scenarios }) =>
    `${(await scenarios.inviteContact('accept')).invite.url}?action=opt-out`,
  'invite-declined': async ({ scenarios }) => (await scenarios.inviteContact('decline')).invite.url,
  'invite-opted-out': async ({ scenarios }) =>
    (await scenarios.inviteContact('accept', 'opt-out')).invite.url,
  'invite-expired': async ({ scenarios, api }) => {
    const { contact, invite } = await scenarios.inviteContact();
    await api.http.post(`/dev/contacts/${contact.id}/expire-invite`);
    return invite.url;
  },

  'status-active': async ({ scenarios }) => {
    const scenario = await scenarios.startTrip({ started_at: getTimeFromNow(-412) });
    await scenarios.uploadTrackAndPhoto(scenario);
    return scenario.link.url;
  },
  'status-in-grace': async ({ scenarios }) =>
    (await scenarios.startTrip({ return_at: getTimeFromNow(-12) })).link.url,
  'status-overdue': async ({ scenarios }) => {
    const scenario = await scenarios.startOverdueTrip();
    await scenarios.uploadTrackAndPhoto(scenario);
    return scenario.link.url;
  },
  'status-no-position': async ({ scenarios }) => (await scenarios.startOverdueTrip()).link.url,
  'status-imprecise-position': async ({ scenarios, api }) => {
    const { link, otherContact, uploadPosition } = await scenarios.startOverdueTrip();
    await uploadPosition({ recorded_at: getTimeFromNow(-107) });
    await uploadPosition({ lat: 46.54, lon: -121.42, accuracy_m: 2200 });
    await api.http.post(`/dev/contacts/${otherContact.id}/fail-deliveries`);
    return link.url;
  },
  'status-longest-text': async ({ scenarios }) => {
    const scenario = await scenarios.startOverdueTrip(LONGEST_TEXT_OPTIONS);
    await scenarios.uploadTrackAndPhoto(scenario);
    await scenario.uploadPosition({ lat: 46.54, accuracy_m: 2200, battery_level: 0.05 });
    for (let callIndex = 0; callIndex < 6; callIndex++) {
      await scenario.recordOtherContactAction('help-called', LONGEST_NOTE);
    }
    return scenario.link.url;
  },
  'status-reached-sheet': async ({ scenarios }) =>
    `${(await scenarios.startOverdueTrip()).link.url}?action=reached`,
  'status-help-called-sheet': async ({ scenarios }) =>
    `${(await scenarios.startOverdueTrip()).link.url}?action=help-called`,
  'status-obsolete-sheet': async ({ scenarios }) => {
    const { link, traveller, trip } = await scenarios.startOverdueTrip();
    await traveller.endTrip(trip.id);
    return `${link.url}?action=reached`;
  },
  'status-help-called': async ({ scenarios }) => {
    const { link, recordOtherContactAction, uploadPosition } = await scenarios.startOverdueTrip();
    await uploadPosition({ recorded_at: getTimeFromNow(-107) });
    await recordOtherContactAction('help-called', 'County sheriff is on the way.\nCase 27-4471.');
    return link.url;
  },
  'status-extended': async ({ scenarios }) => {
    const { link, recordOtherContactAction, traveller, trip } = await scenarios.startOverdueTrip();
    await recordOtherContactAction('help-called');
    await traveller.sendCommand(`/trips/${trip.id}/extend`, { return_at: getTimeFromNow(60) });
    return link.url;
  },
  'status-reached': async ({ scenarios }) => {
    const { link, recordOtherContactAction } = await scenarios.startOverdueTrip();
    await recordOtherContactAction('reached', 'She’s at the car. Her phone died.');
    return link.url;
  },
  'status-back': async ({ scenarios }) => {
    const { link, traveller, trip } = await scenarios.startOverdueTrip();
    await traveller.endTrip(trip.id);
    return link.url;
  },
  'status-cancelled': async ({ scenarios }) => {
    const { link, traveller, trip } = await scenarios.startTrip();
    await traveller.sendCommand(`/trips/${trip.id}/cancel`, { ended_at: getTimeFromNow(0) });
    return link.url;
  },

  'owner-active': async ({ scenarios }) => {
    const scenario = await scenarios.startTrip({ return_at: getTimeFromNow(14), grace_min: 0 });
    return (await scenario.waitForOwnerLink()).url;
  },
  'owner-in-grace': async ({ scenarios }) => {
    const scenario = await scenarios.startTrip({ return_at: getTimeFromNow(-5) });
    return (await scenario.waitForOwnerLink()).url;
  },
  'owner-overdue': async ({ scenarios, api }) => {
    const scenario = await scenarios.startOverdueTrip();
    await api.http.post(`/dev/contacts/${scenario.viewer.id}/fail-deliveries`);
    const { url } = await scenario.waitForOwnerLink();
    await scenario.recordOtherContactAction('help-called');
    return url;
  },
  'owner-back-sheet': async ({ scenarios }) => {
    const scenario = await scenarios.startOverdueTrip();
    return `${(await scenario.waitForOwnerLink()).url}?action=back`;
  },
  'owner-reached': async ({ scenarios }) => {
    const scenario = await scenarios.startOverdueTrip();
    const { url } = await scenario.waitForOwnerLink();
    await scenario.recordOtherContactAction('reached');
    return url;
  },
  'owner-ended': async ({ scenarios }) => {
    const { traveller, trip, waitForOwnerLink } = await scenarios.startOverdueTrip();
    const { url } = await waitForOwnerLink();
    await traveller.endTrip(trip.id);
    return url;
  },

  'not-available': async ({ serverUrl }) => `${serverUrl}/web/status/unknown-token`,
} satisfies Record<string, (fixtures: Fixtures) => Promise<string>>;
