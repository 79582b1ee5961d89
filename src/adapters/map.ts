import type { TrackPoint } from '@/types/api.generated';

/** The map fills its parent view and fits its viewport to the given points. */
export interface MapViewProps {
  startPoint: TrackPoint | null;
  track?: TrackPoint[];
  lastPosition?: (TrackPoint & { accuracy_m: number }) | null;
  /** Enables pan and zoom. */
  isInteractive?: boolean;
  /** Receives the coordinates of a tap. While set, a visible startPoint does not move the viewport. */
  onSelectPoint?: (point: TrackPoint) => void;
  /** Heights, in points, that other views cover. */
  topInset?: number;
  bottomInset?: number;
}
