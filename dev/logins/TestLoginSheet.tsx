import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

import { useLoginPromptStore } from './testIdentityProvider';

/** Stands in for the platform's sign-in sheet. Needs a SafeAreaProvider above it. */
export function TestLoginSheet(): ReactElement | null {
  const prompt = useLoginPromptStore((state) => state.prompt);
  const [email, setEmail] = useState('');
  if (!prompt) return null;

  const selectTypedLogin = (): void =>
    prompt.selectLogin({ email, display_name: email.replace(/@.*/, '') });

  return (
    <Sheet
      title="Test logins"
      onClose={() => prompt.selectLogin(null)}
      footer={
        <Button label="Continue" isDisabled={!email.includes('@')} onPress={selectTypedLogin} />
      }
    >
      <View>
        {prompt.logins.map((login) => (
          <Row
            key={login.email}
            title={login.display_name}
            subtitle={login.description}
            leading={<Avatar name={login.display_name} />}
            onPress={() => prompt.selectLogin(login)}
          />
        ))}
      </View>
      <TextField
        label="Or any email address"
        value={email}
        onChangeText={setEmail}
        inputMode="email"
        autoCapitalize="none"
      />
    </Sheet>
  );
}
