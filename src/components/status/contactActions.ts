import type { ButtonProps } from '@/components/ui/Button';
import type { ContactAction } from '@/types/api.generated';

type ButtonAppearance = Pick<ButtonProps, 'label' | 'variant'>;

interface ActionConfirmation {
  title: string;
  message: string;
  noteHint: string;
  button: ButtonAppearance;
}

export const ACTION_BUTTONS: Record<ContactAction, ButtonAppearance> = {
  reached: { label: 'I reached them', variant: 'primary' },
  'help-called': { label: 'I called for help', variant: 'dangerTinted' },
  reopen: { label: 'Undo: turn the alert back on', variant: 'dangerTinted' },
};

export const ACTION_CONFIRMATIONS: Record<ContactAction, ActionConfirmation> = {
  reached: {
    title: 'Are they back, or with help?',
    message:
      'This ends the alert for everyone. If you heard from them but they’re still out there alone, leave the alert on.',
    noteHint: 'For example: where they are, and how you know.',
    button: { label: 'Yes, end the alert', variant: 'primary' },
  },
  'help-called': {
    title: 'Have you called emergency services?',
    message:
      'Bydusk doesn’t call anyone for you. We’ll tell everyone on this trip that you called. The alert stays on.',
    noteHint: 'For example: who you spoke to, and the reference number.',
    button: { label: 'Yes, I called', variant: 'danger' },
  },
  reopen: {
    title: 'Turn the alert back on?',
    message:
      'Do this if they aren’t back or with help after all. We’ll tell everyone they’re still overdue.',
    noteHint: 'For example: what you’ve learned since.',
    button: { label: 'Turn it back on', variant: 'danger' },
  },
};
