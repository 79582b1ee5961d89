import BatteryLow from 'lucide-react-native/icons/battery-low';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import MailX from 'lucide-react-native/icons/mail-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Signal from 'lucide-react-native/icons/signal';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/Icon';
import { IconList, type IconListItem } from '@/components/ui/IconList';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';

const STEPS: IconListItem[] = [
  {
    icon: Footprints,
    title: 'Say when you’ll be back',
    description: 'Pick a start point, a return time and who should hear.',
  },
  {
    icon: BellRing,
    title: 'If you’re not, we alert them',
    description: 'The alert goes out when your grace period ends, even with your phone off.',
  },
  {
    icon: BatteryLow,
    title: 'If your phone dies',
    description:
      'We email you shortly before the alert. Its link ends or extends your trip from any browser.',
  },
];

const LIMITS: IconListItem[] = [
  {
    icon: PhoneOff,
    title: 'Bydusk never calls anyone',
    description: 'It isn’t an emergency service. Your contacts decide whether to call for help.',
  },
  {
    icon: MailX,
    title: 'Notices can fail',
    description: 'They can also land in spam or go unread. Pick more than one contact.',
  },
  {
    icon: MapPinOff,
    title: 'Positions can be hours old',
    description: 'They’re sent only during a trip, and only where you have signal.',
  },
  {
    icon: Signal,
    title: 'Changes need signal',
    description: 'Starting, extending and “I’m back” count once the app says they’re confirmed.',
  },
];

export function HowItWorksRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <Row
        title="How it works"
        subtitle="What Bydusk can and can’t do"
        leading={<IconCircle icon={Info} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="How it works"
          onClose={closeSheet}
          footer={<Button label="Got it" variant="tinted" onPress={closeSheet} />}
        >
          <IconList items={STEPS} />
          <Section title="Know the limits">
            <IconList items={LIMITS} tone="warning" />
          </Section>
        </Sheet>
      )}
    </>
  );
}
