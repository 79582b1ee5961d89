import type { StatusResponse } from '@/types/api.generated';

import { formatAge, formatTimeWithDay } from './format';

/** Replaces the sentences of a stale payload that the time elapsed until nowMs has made untrue. */
export function adjustStaleStatus(status: StatusResponse, nowMs: number): StatusResponse {
  if (status.ended_at !== null || nowMs < Date.parse(status.return_at)) return status;

  const name = status.traveller_name;
  const headline = `${name} was due back ${formatAge(status.return_at, nowMs)}`;
  if (status.severity === 'danger') return { ...status, headline };
  if (nowMs < Date.parse(status.deadline_at)) return { ...status, headline, severity: 'warning' };

  return {
    ...status,
    severity: 'danger',
    headline: `${name} may be overdue`,
    summary: `They were due back at ${formatTimeWithDay(status.return_at, nowMs)}. Without a connection, we can’t tell if they’re back.`,
    suggested_steps: [
      `Try to reach ${name}.`,
      'Get back online, and check your email for an alert.',
      'No answer? Call emergency services and read them the details below.',
    ],
  };
}
