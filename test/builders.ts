import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type {
  ContactResponse,
  InviteResponse,
  PositionReport,
  StartPointResponse,
  StatusResponse,
  TripContactResponse,
  TripEventResponse,
  TripResponse,
  UserResponse,
  WeatherBrief,
} from '@/types/api.generated';
import type { TripPlan } from '@/types/trip';

export const START_POINT = { label: 'Eagle Ridge trailhead', lat: 46.5, lon: -121.48 };

/** The ISO 8601 time `offsetMs` from now. */
export function getIsoTime(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'user-maya',
    display_name: 'Maya',
    email: 'maya@example.com',
    default_grace_min: 30,
    reminder_leads_min: [60, 15],
    is_weather_enabled: true,
    ...overrides,
  };
}

/** `id` and `contact_email` follow from `contact_name`. */
export function buildContact(overrides: Partial<ContactResponse> = {}): ContactResponse {
  const name = overrides.contact_name ?? 'Sam';
  return {
    id: `contact-${name.toLowerCase()}`,
    contact_name: name,
    contact_email: `${name.toLowerCase()}@example.com`,
    state: 'accepted',
    channels: ['email'],
    linked_display_name: null,
    invited_at: getIsoTime(-2 * DAY_MS),
    accepted_at: (overrides.state ?? 'accepted') === 'accepted' ? getIsoTime(-DAY_MS) : null,
    is_invite_expired: false,
    invite_status: 'sent',
    ...overrides,
  };
}

export function buildTripContact(
  overrides: Partial<TripContactResponse> = {},
): TripContactResponse {
  const { id, contact_name, channels } = buildContact({
    contact_name: overrides.contact_name ?? 'Sam',
  });
  return { contact_link_id: id, contact_name, channels, alert_status: null, ...overrides };
}

/** An active trip due in two hours. `deadline_at` and `ended_at` follow from the other fields. */
export function buildTrip(overrides: Partial<TripResponse> = {}): TripResponse {
  const { state = 'active', grace_min = 30, return_at = getIsoTime(2 * HOUR_MS) } = overrides;
  const returnAtMs = Date.parse(return_at);
  const { started_at = new Date(Math.min(Date.now(), returnAtMs) - HOUR_MS).toISOString() } =
    overrides;
  return {
    id: crypto.randomUUID(),
    state,
    start_point: START_POINT,
    route_name: 'Eagle Ridge loop',
    time_zone: 'America/Los_Angeles',
    started_at,
    return_at,
    grace_min,
    deadline_at: new Date(returnAtMs + grace_min * MINUTE_MS).toISOString(),
    planned_duration_min: Math.round((returnAtMs - Date.parse(started_at)) / MINUTE_MS),
    ended_at: state === 'active' || state === 'overdue' ? null : getIsoTime(),
    owner_confirmed_at: null,
    was_overdue: state === 'overdue' || state === 'resolved_reached',
    was_help_called: false,
    route_description: null,
    gear_description: null,
    vehicle_description: null,
    has_photo: false,
    last_position: null,
    contacts: [buildTripContact()],
    events: [],
    ...overrides,
  };
}

export function buildTripPlan(overrides: Partial<TripPlan> = {}): TripPlan {
  return {
    start_point: START_POINT,
    route_name: 'Eagle Ridge loop',
    return_at: getIsoTime(2 * HOUR_MS),
    grace_min: 30,
    send_plan: false,
    contacts: [buildContact()],
    ...overrides,
  };
}

export function buildTripEvent(overrides: Partial<TripEventResponse> = {}): TripEventResponse {
  return {
    id: crypto.randomUUID(),
    kind: 'start',
    actor: 'Maya',
    note: null,
    at: getIsoTime(),
    description: 'Maya started the trip',
    ...overrides,
  };
}

export function buildPosition(overrides: Partial<PositionReport> = {}): PositionReport {
  return {
    lat: 46.523,
    lon: -121.4512,
    accuracy_m: 8,
    recorded_at: getIsoTime(),
    battery_level: 0.82,
    ...overrides,
  };
}

export function buildStartPoint(overrides: Partial<StartPointResponse> = {}): StartPointResponse {
  return {
    ...START_POINT,
    id: crypto.randomUUID(),
    last_used_at: getIsoTime(-DAY_MS),
    ...overrides,
  };
}

export function buildWeather(overrides: Partial<WeatherBrief> = {}): WeatherBrief {
  return {
    date: getIsoTime(DAY_MS).slice(0, 10),
    time_zone: 'UTC',
    condition: 'showers',
    tmin: 3,
    tmax: 14,
    precip_mm: 4,
    wind_max: 32,
    sunset: getIsoTime(DAY_MS + 8 * HOUR_MS),
    today_sunset: getIsoTime(8 * HOUR_MS),
    note: 'Cold start and showers. Pack a rain shell and a warm layer.',
    attribution: 'Weather data by Open-Meteo.com',
    ...overrides,
  };
}

export function buildInvite(overrides: Partial<InviteResponse> = {}): InviteResponse {
  return {
    state: 'pending',
    traveller_name: 'Jonas',
    contact_name: 'Maya',
    expires_at: getIsoTime(13 * DAY_MS),
    can_link_account: true,
    ...overrides,
  };
}

export function buildStatus(overrides: Partial<StatusResponse> = {}): StatusResponse {
  return {
    generated_at: getIsoTime(),
    state: 'overdue',
    severity: 'danger',
    traveller_name: 'Jonas',
    headline: 'Jonas is 52 minutes past their return time',
    summary: 'It may only be a delay.',
    suggested_steps: ['Try to reach Jonas.', 'Record what you did.'],
    available_actions: ['reached', 'help-called'],
    route_name: 'Eagle Ridge loop',
    time_zone: 'America/Los_Angeles',
    started_at: getIsoTime(-7 * HOUR_MS),
    return_at: getIsoTime(-52 * MINUTE_MS),
    deadline_at: getIsoTime(-22 * MINUTE_MS),
    ended_at: null,
    start_point: START_POINT,
    last_position: null,
    last_precise_position: null,
    track: [],
    photo_path: null,
    gpx_path: null,
    plan_facts: [],
    dispatcher_facts: [],
    dispatcher_prompts: [],
    contacts: [],
    events: [],
    ...overrides,
  };
}
