import { useState, type ReactElement } from 'react';

import { DeleteTripSheet } from '@/components/history/DeleteTripSheet';
import { HistoryList } from '@/components/history/HistoryList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { TripSummary } from '@/types/api.generated';

export default function HistoryScreen(): ReactElement {
  const [tripToDelete, setTripToDelete] = useState<TripSummary | null>(null);
  return (
    <Screen>
      <ScreenHeader title="History" />
      <HistoryList onDelete={setTripToDelete} />
      {tripToDelete && (
        <DeleteTripSheet trip={tripToDelete} onClose={() => setTripToDelete(null)} />
      )}
    </Screen>
  );
}
