// What differs on Android. The other tests of this folder load each library as iOS does.
import { native } from '../../test/stand-ins/native-code';

import { render, screen, waitFor } from '@testing-library/react-native';

import { appleId } from './apple-sign-in';
import { camera } from './camera';
import { captureView } from './capture-view';
import { DayPicker } from './day-picker';

describe('the date dialog', () => {
  const { open, dismiss } = native.RNCDatePicker;
  const aPicker = ({ onChange = jest.fn(), onClose = jest.fn() } = {}) => (
    <DayPicker day="2025-04-02" latestDay="2025-04-09" onChange={onChange} onClose={onClose} />
  );

  beforeEach(() => void open.mockReturnValue(new Promise(() => {})));

  test('is left as it is when the form redraws', () => {
    render(aPicker());

    screen.rerender(aPicker());

    expect(open).toHaveBeenCalledTimes(1);
  });

  test('gives the day that was chosen', async () => {
    const onChange = jest.fn();
    open.mockResolvedValue({ action: 'dateSetAction', timestamp: new Date(2025, 2, 30).getTime() });

    render(aPicker({ onChange }));

    await waitFor(() => expect(onChange).toHaveBeenCalledWith('2025-03-30'));
  });

  test.each(['dateSetAction', 'dismissedAction'])('reports closing by %s', async (action) => {
    const onClose = jest.fn();
    open.mockResolvedValue({ action, timestamp: 0 });

    render(aPicker({ onClose }));

    await waitFor(() => expect(onClose).toHaveBeenCalled());
  });

  test('closes with its form', () => {
    render(aPicker()).unmount();

    expect(dismiss).toHaveBeenCalled();
  });
});

test('the camera starts in video mode, muted', () => {
  render(<camera.Viewfinder facing="back" />);

  expect(screen.root.props).toMatchObject({ mode: 'video', mute: true });
});

test("a view's picture is sized in pixels", async () => {
  await captureView({ current: 1 }, { width: 1080, height: 1350 });

  expect(native.RNViewShot.captureRef.mock.lastCall[1]).toMatchObject({
    width: 1080,
    height: 1350,
  });
});

test('there is no Apple sign-in', () => {
  expect(appleId).toBeNull();
});
