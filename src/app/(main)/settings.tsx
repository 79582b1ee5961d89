import Constants from 'expo-constants';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/query/OfflineBanner';
import { DeleteAccountSheet } from '@/components/settings/DeleteAccountSheet';
import { HowItWorksRow } from '@/components/settings/HowItWorksRow';
import { PermissionSettings } from '@/components/settings/PermissionSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SignOutSheet } from '@/components/settings/SignOutSheet';
import { TripSettings } from '@/components/settings/TripSettings';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

type SheetName = 'signOut' | 'deleteAccount';

export default function SettingsScreen(): ReactElement {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen>
      <ScreenHeader title="Settings" navigationButton="back" />
      <ScreenContent hasBottomInset>
        <OfflineBanner />
        <ProfileCard />
        <TripSettings />
        <PermissionSettings />
        <Section title="Help and account">
          <RowGroup>
            <HowItWorksRow />
            <Row
              title="Sign out"
              leading={<IconCircle icon={LogOut} />}
              onPress={() => setOpenSheet('signOut')}
            />
          </RowGroup>
        </Section>
        <Button
          label="Delete account and all data"
          variant="subdued"
          size="medium"
          onPress={() => setOpenSheet('deleteAccount')}
        />
        <Text variant="small" color="secondary" className="text-center">
          Bydusk {Constants.expoConfig?.version}
        </Text>
      </ScreenContent>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
