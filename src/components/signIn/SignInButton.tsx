import type { ReactElement } from 'react';
import { ActivityIndicator, Text, type TextStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_MAX_FONT_SCALE, FONT_FAMILIES } from '@/constants/theme';
import type { ProviderName } from '@/types/api.generated';

import { AppleLogo, GoogleLogo } from './ProviderLogos';

interface ProviderStyle {
  label: string;
  Logo: () => ReactElement;
  shapeClass: string;
  textStyle: TextStyle;
}

// Each provider's brand guidelines set the font, the color and the shape.
const PROVIDER_STYLES: Record<ProviderName, ProviderStyle> = {
  apple: {
    label: 'Sign in with Apple',
    Logo: AppleLogo,
    shapeClass: 'gap-1.5 rounded-button',
    textStyle: { color: '#000000', fontSize: 20, fontWeight: '500' },
  },
  google: {
    label: 'Sign in with Google',
    Logo: GoogleLogo,
    shapeClass: 'gap-3 rounded-full',
    textStyle: { color: '#1F1F1F', fontSize: 17, fontFamily: FONT_FAMILIES.strong },
  },
};

interface SignInButtonProps {
  provider: ProviderName;
  isLoading: boolean;
  onPress: () => void;
}

export function SignInButton({ provider, isLoading, onPress }: SignInButtonProps): ReactElement {
  const { label, Logo, shapeClass, textStyle } = PROVIDER_STYLES[provider];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      className={`min-h-14 flex-row items-center justify-center bg-white px-3 ${shapeClass}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={textStyle.color} />
      ) : (
        <>
          <Logo />
          <Text style={textStyle} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}
