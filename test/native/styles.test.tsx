import { execFileSync } from 'node:child_process';

import { Pressable, StyleSheet } from 'react-native';
import { act, colorScheme, fireEvent, native, render, screen } from 'react-native-css-interop/test';

import { COLORS } from '@/constants/theme';

// The same Tailwind command that NativeWind runs for a phone bundle.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'src/global.css'],
  { env: { ...process.env, NATIVEWIND_OS: 'ios' }, encoding: 'utf8', stdio: 'pipe' },
);

function renderClasses(className) {
  render(<Pressable testID="subject" className={className} />, { css });
}

const getStyle = () => StyleSheet.flatten(screen.getByTestId('subject').props.style);

it.each(['light', 'dark'])('resolves color tokens after a change to the %s scheme', (scheme) => {
  renderClasses('border-divider bg-surface text-content');
  act(() => colorScheme.set(scheme));
  expect(getStyle()).toEqual({
    backgroundColor: COLORS[scheme].surface.toLowerCase(),
    borderColor: COLORS[scheme].divider.toLowerCase(),
    color: COLORS[scheme].content.toLowerCase(),
  });
});

it.each([
  ['scales a pressed control', false, [{ scaleX: 0.97 }, { scaleY: 0.97 }]],
  ['does not scale a pressed control with reduced motion', true, undefined],
])('%s', (_name, isReduceMotionEnabled, expectedTransform) => {
  renderClasses('active:opacity-80 active:scale-pressed');
  act(() => native.isReduceMotionEnabled.set(isReduceMotionEnabled));
  fireEvent(screen.getByTestId('subject'), 'pressIn');
  expect(getStyle().transform).toEqual(expectedTransform);
});
