import { fireEvent, render, screen } from '@testing-library/react-native';

import { DayPicker } from './day-picker';

function openCalendar() {
  const onChange = jest.fn();
  render(<DayPicker day="2025-04-02" latestDay="2025-04-09" onChange={onChange} />);
  return { onChange };
}

test("iOS's calendar opens on the set's day, and ends at the latest", () => {
  openCalendar();

  expect(new Date(screen.root.props.date).getDate()).toBe(2);
  expect(new Date(screen.root.props.maximumDate).getDate()).toBe(9);
});

test.each([0, 23])("a day tapped at %d o'clock is the lifter's own day", (hour) => {
  const { onChange } = openCalendar();
  const timestamp = new Date(2025, 2, 30, hour).getTime();

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp } });

  expect(onChange).toHaveBeenCalledWith('2025-03-30');
});
