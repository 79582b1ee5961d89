import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { PersonRow } from '@/components/ui/PersonRow';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/hooks/useServices';
import { queryKeys } from '@/services/queryKeys';
import { showToast } from '@/stores/toastStore';
import type { ContactResponse } from '@/types/api.generated';
import { describeContact } from '@/utils/contactMessages';

interface ContactCardProps {
  contact: ContactResponse;
  onRemove: () => void;
}

export function ContactCard({ contact, onRemove }: ContactCardProps): ReactElement {
  const { contacts } = useServices();
  const { contact_name: name, contact_email: email } = contact;
  const { label, tone, detail } = describeContact(contact);
  const isAccepted = contact.state === 'accepted';
  const resend = useApiMutation(() => contacts.resendInvite(contact.id), {
    invalidatedKeys: [queryKeys.contacts],
    onSuccess: () => showToast('A new invite is on its way'),
  });

  return (
    <Card className="overflow-hidden">
      <SwipeToDelete label="Remove" onSwipe={onRemove}>
        <View className="bg-surface px-4 pt-1.5">
          <View className="-mr-3 flex-row items-center">
            <View className="flex-1">
              <PersonRow name={name} subtitle={email} />
            </View>
            <IconButton
              icon={Trash}
              variant="subdued"
              accessibilityLabel={`Remove ${name}`}
              onPress={onRemove}
            />
          </View>
          <Divider />
          <View className="min-h-[52px] flex-row items-center gap-2.5">
            <Badge label={label} tone={tone} icon={isAccepted ? Check : undefined} />
            <Text variant="caption" color="secondary" className="flex-1 py-2">
              {detail}
            </Text>
            {!isAccepted && (
              <Button
                label="Resend"
                accessibilityLabel={`Resend invite to ${name}`}
                variant="ghost"
                size="medium"
                className="-mx-3"
                isLoading={resend.isPending}
                onPress={() => resend.mutate()}
              />
            )}
          </View>
          {resend.errorMessage !== undefined && !isAccepted && (
            <View className="pb-3">
              <ErrorText message={resend.errorMessage} />
            </View>
          )}
        </View>
      </SwipeToDelete>
    </Card>
  );
}
