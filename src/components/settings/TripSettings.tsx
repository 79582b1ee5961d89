import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GracePeriodChips } from '@/components/newTrip/GracePeriodChips';
import { ScreenOffRecordingRow } from '@/components/permissions/ScreenOffRecordingRow';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountSettings } from '@/hooks/useAccountSettings';

import { ReminderLeadChips } from './ReminderLeadChips';

interface ChipsRowProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  children: ReactNode;
}

function ChipsRow({ title, subtitle, icon, children }: ChipsRowProps): ReactElement {
  return (
    <View className="gap-1 pb-3.5 pt-1">
      <Row title={title} subtitle={subtitle} leading={<IconCircle icon={icon} />} />
      {children}
    </View>
  );
}

export function TripSettings(): ReactElement | null {
  const { settings, updateSettings } = useAccountSettings();
  if (!settings) return null;

  return (
    <Section title="Trips">
      <RowGroup>
        <ChipsRow
          title="Default grace period"
          subtitle="Extra time before an alert, on new trips"
          icon={Hourglass}
        >
          <GracePeriodChips
            value={settings.default_grace_min}
            onChange={(graceMin) => updateSettings({ default_grace_min: graceMin })}
          />
        </ChipsRow>
        <ChipsRow
          title="Early reminders"
          subtitle="How long before your return time"
          icon={AlarmClock}
        >
          <ReminderLeadChips
            value={settings.reminder_leads_min}
            onChange={(leadsMin) => updateSettings({ reminder_leads_min: leadsMin })}
          />
        </ChipsRow>
        <SwitchRow
          title="Weather"
          subtitle="Tomorrow at your last start point"
          icon={CloudSun}
          value={settings.is_weather_enabled}
          onChange={(isEnabled) => updateSettings({ is_weather_enabled: isEnabled })}
        />
        <ScreenOffRecordingRow />
      </RowGroup>
    </Section>
  );
}
