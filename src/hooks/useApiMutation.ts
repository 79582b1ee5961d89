import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import { getErrorMessage } from '@/services/apiError';

export type ApiMutation<Data, Variables> = UseMutationResult<Data, Error, Variables> & {
  errorMessage: string | undefined;
};

/**
 * A mutation that stays pending until the queries of invalidatedKeys have refetched. A failure
 * refetches them too, because the server may have applied a request whose response was lost.
 */
export function useApiMutation<Data, Variables = void>(
  sendRequest: (variables: Variables) => Promise<Data>,
  options: { invalidatedKeys?: QueryKey[]; onSuccess?: (data: Data) => void } = {},
): ApiMutation<Data, Variables> {
  const queryClient = useQueryClient();
  const { invalidatedKeys = [], onSuccess } = options;

  const invalidateQueries = (): Promise<unknown> =>
    Promise.all(invalidatedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

  const mutation = useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables),
    onSuccess: async (data) => {
      await invalidateQueries();
      onSuccess?.(data);
    },
    onError: () => void invalidateQueries(),
  });
  return {
    ...mutation,
    errorMessage: mutation.error ? getErrorMessage(mutation.error) : undefined,
  };
}
