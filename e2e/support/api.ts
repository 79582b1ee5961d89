import { randomUUID } from 'node:crypto';

import { create as createAxios } from 'axios';

import type {
  ContactResponse,
  CreateTripRequest,
  PositionReport,
  SessionResponse,
  TripResponse,
} from '@/types/api.generated';

import { findLink, type Inbox } from './inbox';

export type Api = ReturnType<typeof createApi>;
export type TestUser = Awaited<ReturnType<Api['createUser']>>;

export function getTimeFromNow(offsetMinutes: number) {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

export function createEmailAddress(name: string) {
  const localPart =
    name
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .slice(0, 12) || 'user';
  return `${localPart}.${randomUUID().slice(0, 6)}@example.com`;
}

/** Arranges server state through the HTTP API. Each test creates its own users. */
export function createApi(serverUrl: string, inbox: Inbox) {
  const http = createAxios({ baseURL: serverUrl });

  async function createUser(displayName = 'Maya', email = createEmailAddress(displayName)) {
    const identity = await http.post('/dev/identity-tokens', { display_name: displayName, email });
    const { data: session } = await http.post<SessionResponse>('/auth/session', identity.data);
    const userHttp = createAxios({
      baseURL: serverUrl,
      headers: { Authorization: `Bearer ${session.session_token}` },
    });

    async function sendCommand(path: string, body: object) {
      const headers = { 'Idempotency-Key': randomUUID() };
      return (await userHttp.post<TripResponse>(path, body, { headers })).data;
    }

    async function inviteContact(name: string, address = createEmailAddress(name)) {
      const previousCount = inbox.findEmails(address).length;
      const { data: contact } = await userHttp.post<ContactResponse>('/contacts', {
        contact_name: name,
        contact_email: address,
      });
      const invite = findLink(await inbox.waitForEmail(address, /./, previousCount), 'invites');
      return { ...contact, invite };
    }

    return {
      ...session.user,
      email,
      http: userHttp,
      sendCommand,
      inviteContact,
      async addAcceptedContact(name: string, address?: string) {
        const contact = await inviteContact(name, address);
        await http.post(`/invites/${contact.invite.token}/accept`);
        return contact;
      },
      /** A return_at in the past, with an earlier started_at, makes the trip overdue at once. */
      startTrip: (contacts: { id: string }[], overrides: Partial<CreateTripRequest> = {}) =>
        sendCommand('/trips', {
          id: randomUUID(),
          start_point: { label: 'Eagle Ridge trailhead', lat: 46.5033, lon: -121.4798 },
          route_name: 'Eagle Ridge loop',
          started_at: getTimeFromNow(-226),
          return_at: getTimeFromNow(134),
          grace_min: 30,
          time_zone: 'America/Los_Angeles',
          contact_link_ids: contacts.map(({ id }) => id),
          ...overrides,
        }),
      endTrip: (tripId: string, endedAt = getTimeFromNow(0)) =>
        sendCommand(`/trips/${tripId}/back`, { ended_at: endedAt }),
      uploadPositions: (tripId: string, positions: PositionReport[]) =>
        userHttp.post(`/trips/${tripId}/positions`, { positions }),
      getLatestTrip: async (): Promise<TripResponse | null> =>
        (await userHttp.get('/trips/latest')).data.trip,
    };
  }

  return {
    http,
    createUser,
    makeTripDue: (tripId: string, delaySeconds = 0) =>
      http.post(`/dev/trips/${tripId}/due`, { delay_seconds: delaySeconds }),
    async getPushes(userId: string) {
      const { data } =
        await http.get<{ user_id: string; title: string; data: { path: string } }[]>('/dev/pushes');
      return data.filter((push) => push.user_id === userId);
    },
  };
}
