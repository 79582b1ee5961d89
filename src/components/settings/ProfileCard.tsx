import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';

import { DisplayNameSheet } from './DisplayNameSheet';

/** The editable display name. `subtitle` defaults to the account's email address. */
export function ProfileCard({ subtitle }: { subtitle?: string }): ReactElement | null {
  const { user } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  if (!user) return null;

  return (
    <Card className="px-4 py-2">
      <Row
        title={user.display_name}
        subtitle={subtitle ?? user.email ?? undefined}
        leading={<Avatar name={user.display_name} />}
        trailing={
          <Text variant="bodyStrong" color="primary-text" aria-label="Edit name">
            Edit
          </Text>
        }
        maxLineCount={2}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <DisplayNameSheet displayName={user.display_name} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
