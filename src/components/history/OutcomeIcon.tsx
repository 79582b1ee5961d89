import Check from 'lucide-react-native/icons/check';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconCircle } from '@/components/ui/Icon';
import type { TripOutcome } from '@/utils/tripHistory';

const TONE_ICONS = { success: Check, warning: TriangleAlert, danger: Siren, neutral: X };

export function OutcomeIcon({ outcome }: { outcome: TripOutcome }): ReactElement {
  return <IconCircle icon={TONE_ICONS[outcome.tone]} tone={outcome.tone} size={36} />;
}
