import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { TripResponse, UserResponse } from '@/types/api.generated';
import {
  hasUnsavedInput,
  resolveTripDraft,
  type TripDraft,
  type TripDraftEdits,
} from '@/utils/tripDraft';

import { useServices } from './useServices';

export interface TripDraftEditor {
  draft: TripDraft;
  /** An undefined value restores the field's default. */
  updateDraft: (edits: TripDraftEdits) => void;
}

export function useTripDraft(
  sourceTrip: TripResponse | null,
  user: UserResponse,
): TripDraftEditor & { isDirty: boolean } {
  const { queries } = useServices();
  const { data: contacts = [] } = useQuery(queries.contacts());
  const { data: recentPoints = [] } = useQuery(queries.startPoints());
  const [edits, setEdits] = useState<TripDraftEdits>({});
  const defaultGraceMin = user.default_grace_min;

  return {
    draft: resolveTripDraft(edits, { sourceTrip, contacts, recentPoints, defaultGraceMin }),
    updateDraft: (newEdits) => setEdits((previous) => ({ ...previous, ...newEdits })),
    isDirty: hasUnsavedInput(edits),
  };
}
