import { useQuery } from '@tanstack/react-query';
import { Redirect, Slot } from 'expo-router';
import type { ReactElement } from 'react';

import { HOME_PATH } from '@/constants/paths';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

function SignedInRedirect(): ReactElement | null {
  const { data: contacts, isPending } = useQuery(useServices().queries.contacts());
  const trip = useCurrentTrip();
  if (isPending) return null;
  return <Redirect href={contacts?.length === 0 && !trip ? '/contacts' : HOME_PATH} />;
}

export default function AuthLayout(): ReactElement {
  const { user } = useSession();
  return (
    <>
      <Slot />
      {user && <SignedInRedirect />}
    </>
  );
}
