import { queryKeys } from '@/services/queryKeys';
import type { InviteResponse } from '@/types/api.generated';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useServices } from './useServices';

/** `linkInvite` accepts the invite and links it to the signed-in account. */
export type InviteAction = 'linkInvite' | 'declineInvite' | 'optOut';

export function useInviteAction(
  token: string,
  onSuccess?: (invite: InviteResponse) => void,
): ApiMutation<InviteResponse, InviteAction> {
  const { invites } = useServices();
  return useApiMutation((action: InviteAction) => invites[action](token), {
    invalidatedKeys: [queryKeys.watching, queryKeys.invite(token)],
    onSuccess,
  });
}
