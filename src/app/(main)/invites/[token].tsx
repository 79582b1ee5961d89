import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InviteView } from '@/components/invite/InviteView';
import { QueryScreen } from '@/components/query/QueryScreen';
import { useServices } from '@/hooks/useServices';

export default function InviteScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useQuery(useServices().queries.invite(token));

  return (
    <QueryScreen
      key={token}
      query={query}
      title="Invite"
      errorTitle="Couldn’t load this invite"
      notFoundMessage="This invite was withdrawn or replaced. Look for a newer email, or ask for a new invite."
    >
      {(invite) => <InviteView token={token} invite={invite} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
