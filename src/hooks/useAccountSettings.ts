import { useMutation, useMutationState } from '@tanstack/react-query';

import { getErrorMessage } from '@/services/apiError';
import { showToast } from '@/stores/toastStore';
import type { UpdateAccountRequest, UserResponse } from '@/types/api.generated';

import { useServices } from './useServices';
import { useSession } from './useSession';

const MUTATION_ID = 'accountSettings';

interface AccountSettings {
  /** Includes the changes that are being saved. A failed one is reverted and reported. */
  settings: UserResponse | null;
  updateSettings: (changes: UpdateAccountRequest) => void;
}

export function useAccountSettings(): AccountSettings {
  const { session } = useServices();
  const { user } = useSession();
  const { mutate } = useMutation({
    mutationKey: [MUTATION_ID],
    // Mutations of one scope run serially, so the server receives the changes in order.
    scope: { id: MUTATION_ID },
    mutationFn: (changes: UpdateAccountRequest) => session.updateAccount(changes),
    onError: (error) => showToast(`Not saved. ${getErrorMessage(error)}`, 'danger'),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: [MUTATION_ID], status: 'pending' },
    select: ({ state }) => state.variables,
  });

  return { settings: user && Object.assign({}, user, ...pendingChanges), updateSettings: mutate };
}
