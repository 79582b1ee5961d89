import type { WeatherBrief } from '@/types/api.generated';

export interface WidgetTrip {
  id: string;
  title: string;
  startedAtMs: number;
  /** Acknowledged times: a queued extend does not move them. */
  returnAtMs: number;
  deadlineAtMs: number;
  /** False while the start is unsent or no contact is left: do not show an alert time. */
  isAlertSet: boolean;
  /** The server reported the trip overdue. */
  isOverdueConfirmed: boolean;
  /** False once a back or cancel is queued: do not offer `extendUrl` or `backUrl`. */
  isInProgress: boolean;
  /** One short line for an unsent command or a trip without contacts. */
  warning: string | null;
  openUrl: string;
  /** Contains the per-trip secret. */
  extendUrl: string;
  backUrl: string;
}

export interface WidgetWeather {
  startPointLabel: string;
  /** May be cached: label it with `brief.date`, and hide it after that date. */
  brief: WeatherBrief;
}

/** Both are null when signed out. */
export interface WidgetState {
  trip: WidgetTrip | null;
  weather: WidgetWeather | null;
}

/** The home-screen widget, and the Live Activity or Android's ongoing countdown notification. */
export interface WidgetBridge {
  /**
   * Called serially: at launch, on each change of state or phase, and on each return to the
   * foreground. A Live Activity can be started only if `isForeground`.
   */
  update(state: WidgetState, options: { isForeground: boolean }): Promise<void>;
}
