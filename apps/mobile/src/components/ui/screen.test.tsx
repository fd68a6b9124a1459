import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from './screen';

/** Opens the keyboard on a field 50 high, which leaves 400 of the screen. Gives the scrolls. */
function scrollsForFieldAt(top: number) {
  const scroll = createRef();
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <Screen scrollRef={scroll}>
        <TextInput aria-label="Field" />
      </Screen>
    </SafeAreaInsetsContext>,
  );
  const field = { measureLayout: (_content, answer) => answer(0, top, 300, 50) };
  TextInput.State = { currentlyFocusedInput: () => field };
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  scroll.current.scrollTo.mockClear();

  fireEvent(screen.getByLabelText('Field'), 'layout', { nativeEvent: { layout: { height: 400 } } });
  return scroll.current.scrollTo.mock.calls.map(([{ y }]) => y);
}

test('a field that the keyboard would cover is scrolled into view', () => {
  const [y] = scrollsForFieldAt(560);

  expect(y).toBeLessThan(560);
  expect(y + 400).toBeGreaterThan(560 + 50);
});

test('a field well above the keyboard stays where it is', () => {
  expect(scrollsForFieldAt(100)).toEqual([]);
});
