import type { InviteState, StatusResponse } from '@/types/api.generated';

import { buildContact, buildInvite, getIsoTime } from '../builders';
import {
  type ApiData,
  type ApiRequest,
  errorResponse,
  jsonResponse,
  NO_CONTENT,
  NOT_FOUND,
  type Routes,
} from './types';

export function createAccountRoutes(data: ApiData): Routes {
  return {
    'POST /auth/session': () => {
      const sessionToken = `session-${crypto.randomUUID()}`;
      data.sessionTokens.push(sessionToken);
      return jsonResponse({ session_token: sessionToken, user: data.user });
    },
    'DELETE /auth/session': ({ sessionToken }) => {
      data.sessionTokens = data.sessionTokens.filter((token) => token !== sessionToken);
      return NO_CONTENT;
    },
    'GET /account': () => jsonResponse(data.user),
    'PATCH /account': ({ body }) => {
      data.user = { ...data.user, ...body };
      return jsonResponse(data.user);
    },
    'DELETE /account': () => {
      Object.assign(data, { sessionTokens: [], contacts: [], trips: [], startPoints: [] });
      return NO_CONTENT;
    },
    'PUT /account/device': ({ body }) => {
      data.pushToken = body.push_token;
      return NO_CONTENT;
    },
    'DELETE /account/device': () => {
      data.pushToken = null;
      return NO_CONTENT;
    },
    'GET /contacts': () => jsonResponse(data.contacts),
    'POST /contacts': ({ body }) => {
      const contact = buildContact({ ...body, state: 'invited' });
      data.contacts = [...data.contacts, contact];
      return jsonResponse(contact);
    },
    'POST /contacts/:id/resend': ({ id }) => {
      const contact = data.contacts.find((candidate) => candidate.id === id);
      if (!contact) return NOT_FOUND;
      Object.assign(contact, { state: 'invited', is_invite_expired: false, invite_status: 'sent' });
      return jsonResponse(contact);
    },
    'DELETE /contacts/:id': ({ id }) => {
      data.contacts = data.contacts.filter((contact) => contact.id !== id);
      return NO_CONTENT;
    },
    'GET /weather': () =>
      data.weather ? jsonResponse(data.weather) : errorResponse(503, 'Weather unavailable'),
  };
}

export function createWatchingRoutes(data: ApiData): Routes {
  function createInviteHandler(state: InviteState) {
    return ({ id: token }: ApiRequest) => {
      const { invites, travellers } = data.watching;
      const link = [...invites, ...travellers].find((item) => item.invite_token === token);
      const invite =
        data.invites[token] ?? (link && buildInvite({ traveller_name: link.traveller_name }));
      if (!invite) return NOT_FOUND;
      const traveller = { invite_token: token, traveller_name: invite.traveller_name, trip: null };
      data.watching = {
        invites: invites.filter((item) => item !== link),
        travellers: travellers
          .filter((item) => item !== link)
          .concat(state === 'accepted' ? traveller : []),
      };
      data.invites[token] = { ...invite, state, can_link_account: false };
      return jsonResponse(data.invites[token]);
    };
  }

  function updateStatus(token: string, changes: Partial<StatusResponse>) {
    const status = data.statuses[token];
    return status ? jsonResponse(Object.assign(status, changes)) : NOT_FOUND;
  }

  return {
    'GET /watching': () => jsonResponse(data.watching),
    'GET /invites/:id': ({ id }) => (data.invites[id] ? jsonResponse(data.invites[id]) : NOT_FOUND),
    'POST /invites/:id/link': createInviteHandler('accepted'),
    'POST /invites/:id/decline': createInviteHandler('declined'),
    'POST /invites/:id/opt-out': createInviteHandler('opted_out'),
    'GET /status/:id': ({ id }) => updateStatus(id, {}),
    'POST /status/:id/reached': ({ id }) =>
      updateStatus(id, {
        state: 'resolved_reached',
        ended_at: getIsoTime(),
        available_actions: ['reopen'],
      }),
    'POST /status/:id/help-called': ({ id }) => updateStatus(id, {}),
    'POST /status/:id/reopen': ({ id }) =>
      updateStatus(id, {
        state: 'overdue',
        ended_at: null,
        available_actions: ['reached', 'help-called'],
      }),
  };
}
