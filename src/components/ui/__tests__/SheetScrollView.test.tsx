import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { SheetScrollView } from '../SheetScrollView';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });

/** Focuses a field `top` points below the top of the content, or none if `top` is null. */
function setFocusedField(top: number | null) {
  const field = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, top) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(top === null ? null : field);
}

const renderScrollView = () => render(<SheetScrollView>{null}</SheetScrollView>);

beforeEach(() => scrollTo.mockClear());

it.each([
  [200, 172],
  [10, 0],
])('scrolls a focused field at %i to its label at %i when the keyboard opens', (top, expectedY) => {
  renderScrollView();
  setFocusedField(top);
  showKeyboard();
  expect(scrollTo).toHaveBeenCalledWith({ y: expectedY });
});

it('does not scroll without a focused field', () => {
  renderScrollView();
  setFocusedField(null);
  showKeyboard();
  expect(scrollTo).not.toHaveBeenCalled();
});

it('removes its keyboard listener on unmount', () => {
  const listenerCount = DeviceEventEmitter.listenerCount('keyboardDidShow');
  renderScrollView().unmount();
  expect(DeviceEventEmitter.listenerCount('keyboardDidShow')).toBe(listenerCount);
});
