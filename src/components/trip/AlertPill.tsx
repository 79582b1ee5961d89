import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CONTROL_MAX_FONT_SCALE, SHADOWS, type Tone } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CurrentTrip } from '@/types/trip';
import { getAlertState, type AlertState } from '@/utils/tripDisplay';

const ALERT_STYLES: Record<AlertState, { label: string; tone: Tone; icon: LucideIcon }> = {
  set: { label: 'Alert is set', tone: 'success', icon: ShieldCheck },
  sending: { label: 'Sending…', tone: 'neutral', icon: RefreshCw },
  noSignal: { label: 'No signal', tone: 'warning', icon: CloudOff },
  unconfirmed: { label: 'Not confirmed', tone: 'warning', icon: CloudOff },
  noContacts: { label: 'No one to alert', tone: 'danger', icon: ShieldOff },
  overdue: { label: 'Overdue', tone: 'danger', icon: TriangleAlert },
  helpCalled: { label: 'Help called', tone: 'danger', icon: Siren },
};

export function AlertBadge({ trip }: { trip: CurrentTrip }): ReactElement {
  return <Badge {...ALERT_STYLES[getAlertState(trip, useIsOnline())]} />;
}

/** The larger, opaque form of AlertBadge, for use over the map. */
export function AlertPill({ trip }: { trip: CurrentTrip }): ReactElement {
  const { label, tone, icon } = ALERT_STYLES[getAlertState(trip, useIsOnline())];
  return (
    <View
      aria-live="polite"
      className="min-h-9 shrink flex-row items-center gap-1.5 rounded-full bg-surface px-3.5"
      style={SHADOWS.card}
    >
      <Icon icon={icon} color={`${tone}-text`} size={16} />
      <Text
        variant="captionStrong"
        color={`${tone}-text`}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
