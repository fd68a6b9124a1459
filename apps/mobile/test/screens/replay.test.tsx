import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { nowShowing, TestPlayer, VideoView } from '../stand-ins/video-player';
import { createTestDevice, openSharedAnalysis, press } from '../support';

// The fixed analysis has reps from 0 to 2, 2 to 4 and 4 to 6 s, and a finding at 4.5 s.
const REP_2_SET_UP = 1.6;
const DRAWING = /drawn over the video/;

const player = () => nowShowing.player;
const videoIsShown = () => screen.findByRole('switch', { name: 'Quarter speed' });
const urlRequests = (device) => device.network.calls.filter((call) => call.endsWith('video-url'));
const expectPlayer = (state) => waitFor(() => expect(player()).toMatchObject(state));

async function openReplay(options) {
  const opened = await openSharedAnalysis(options);
  await videoIsShown();
  return opened;
}

test('a video that is called ready before its length is known is still shown', async () => {
  const { load } = TestPlayer.prototype;
  const slowToMeasure = jest.spyOn(TestPlayer.prototype, 'load').mockImplementation(function () {
    this.duration = 0;
    return load.call(this);
  });
  await openSharedAnalysis();
  await expectPlayer({ status: 'readyToPlay' });
  slowToMeasure.mockRestore();

  act(() => player().learnLength(10));

  expect(await videoIsShown()).toBeVisible();
});

describe('seeking', () => {
  test('tapping a rep plays it from its set-up', async () => {
    await openReplay();
    await press(/^Rep 2, score/);

    await expectPlayer({ playing: true, currentTime: REP_2_SET_UP });
  });

  test('a looped rep starts again at its end', async () => {
    await openReplay();
    await press('Loop rep 2', 'radio');
    act(() => player().reach(4.05));

    await expectPlayer({ playing: true, currentTime: REP_2_SET_UP });
  });

  test('a looped rep starts again where the video ends before the rep does', async () => {
    await openReplay();
    await press('Loop rep 2', 'radio');
    act(() => player().reachEnd());

    await expectPlayer({ playing: true, currentTime: REP_2_SET_UP });
  });

  test('choosing the whole set ends the loop', async () => {
    await openReplay();
    await press('Loop rep 2', 'radio');
    await press('Play the whole set', 'radio');
    act(() => player().reach(4.05));

    await expectPlayer({ playing: true, currentTime: 4.05 });
  });

  test('the whole set stops after its last rep, ready to play again', async () => {
    await openReplay();
    await press('Play');
    act(() => player().reach(6.05));

    await expectPlayer({ playing: false, currentTime: 0 });
    expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
  });

  test('tapping a finding pauses on its moment, and repeats its figures by the video', async () => {
    await openReplay();
    await press(/^Rep 3, score/);
    await press(/expected under 8 cm/);

    await expectPlayer({ playing: false, currentTime: 4.5 });
    expect(screen.getAllByText('expected under 8 cm')).toHaveLength(2);
  });

  test('tapping a finding scrolls back to the video', async () => {
    await openReplay();
    await press(/^Rep 3, score/);
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await press(/expected under 8 cm/);

    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  test("tapping a rep's row brings the video into view", async () => {
    await openReplay();
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await press(/^Rep 2, score/);

    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  test('a screen reader steps along the timeline', async () => {
    await openReplay();
    const nativeEvent = { actionName: 'increment' };
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent });

    await expectPlayer({ playing: false, currentTime: 0.5 });
  });

  test('a rep that is tapped before the video has loaded plays once it has', async () => {
    const device = await createTestDevice();
    const release = device.network.holdNextReply(/video-url$/);
    await openSharedAnalysis({ device });
    await press(/^Rep 2, score/);
    release();

    await expectPlayer({ playing: true, currentTime: REP_2_SET_UP });
  });
});

describe('playing', () => {
  test('one switch plays at quarter speed', async () => {
    await openReplay();
    await press('Play');
    await press('Quarter speed', 'switch');

    await expectPlayer({ playing: true, playbackRate: 0.25 });
  });

  test('one switch hides the drawing', async () => {
    await openReplay();
    expect(screen.getByLabelText(DRAWING)).toBeVisible();

    await press('Drawing', 'switch');

    expect(screen.queryByLabelText(DRAWING)).toBeNull();
  });

  test('the passing of time does not render the stage', async () => {
    await openReplay();
    await press('Play');
    VideoView.mockClear();

    for (let frame = 0; frame < 180; frame++) act(() => player().reach(frame / 30));

    expect(VideoView).not.toHaveBeenCalled();
  });

  test("the lifter's music plays on", async () => {
    await openReplay();

    await expectPlayer({ muted: true, audioMixingMode: 'mixWithOthers' });
  });

  test('the video stops when another screen covers it', async () => {
    await openReplay();
    await press('Play');
    await press('Share Card');

    await expectPlayer({ playing: false });
  });
});

describe('in full screen', () => {
  async function openFullScreen(seconds) {
    await openReplay();
    act(() => player().reach(seconds));
    await press('Full screen');
    await screen.findByRole('button', { name: 'Close' });
    await screen.findByLabelText(DRAWING);
  }

  test('the video opens on the moment that was showing', async () => {
    await openFullScreen(3);

    await expectPlayer({ currentTime: 3 });
  });

  test.each([
    ['Forward one frame', 3.04],
    ['Back one frame', 2.96],
  ])('"%s" of 25 a second goes from 3 s to %d', async (button, seconds) => {
    await openFullScreen(3);
    player().videoTrack = { frameRate: 25 };

    await press(button);

    await expectPlayer({ playing: false, currentTime: expect.closeTo(seconds) });
  });

  test('a step stays within the set', async () => {
    await openFullScreen(6);

    await press('Forward one frame');

    await expectPlayer({ currentTime: 6 });
  });

  test('it plays at half speed', async () => {
    await openFullScreen(0);
    await press('Half speed', 'radio');
    await press('Play');

    await expectPlayer({ playing: true, playbackRate: 0.5 });
  });
});

describe('fetching the video', () => {
  test('the player waits while the playback copy is being made', async () => {
    const device = await createTestDevice();
    device.network.answerNext(/video-url$/, 409);
    const finishCopy = device.network.holdNextReply(/video-url$/);
    await openSharedAnalysis({ device });
    expect(await screen.findByText('Preparing your video…')).toBeVisible();

    finishCopy();

    expect(await videoIsShown()).toBeVisible();
  });

  test('a URL that stops working is renewed, and the video carries on where it was', async () => {
    const { device } = await openReplay();
    await press('Play');
    const expired = player();
    act(() => expired.reach(3));

    act(() => expired.setStatus('error'));

    await expectPlayer({ status: 'readyToPlay', playing: true, currentTime: expect.closeTo(3, 0) });
    expect(urlRequests(device)).toHaveLength(2);
  });

  test('a video that breaks off twice is not loaded a third time unasked', async () => {
    await openReplay();
    act(() => player().setStatus('error'));
    await expectPlayer({ status: 'readyToPlay' });
    await videoIsShown();

    act(() => player().setStatus('error'));

    expect(await screen.findByText('The video did not load')).toBeVisible();
  });

  test('a URL that ran out while the app was away is renewed on return', async () => {
    const { device } = await openReplay();
    const anHourOn = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);

    focusManager.setFocused(false);
    focusManager.setFocused(true);

    await waitFor(() => expect(urlRequests(device)).toHaveLength(2)).finally(() =>
      anHourOn.mockRestore(),
    );
  });

  test('with the video unreachable, the rest of Analysis still works', async () => {
    const device = await createTestDevice();
    const expiresAt = new Date().toISOString();
    device.network.answerNext(/video-url$/, 200, { url: `${device.apiUrl}/gone`, expiresAt });
    await openSharedAnalysis({ device });
    await screen.findByText('The video did not load');

    await press(/^Rep 3, score/);

    expect(await screen.findByText(/^The bar swung 11 cm away/)).toBeOnTheScreen();
  });

  test('a video that did not load can be asked for again', async () => {
    const device = await createTestDevice();
    device.network.answerNext(/video-url$/, 503);
    await openSharedAnalysis({ device });
    await press('Load the video');

    expect(await videoIsShown()).toBeVisible();
  });

  test('a drawing that did not load says so, and can be asked for again', async () => {
    const device = await createTestDevice();
    device.network.answerNext(/track$/, 503);
    await openReplay({ device });

    await press('Load the drawing');

    expect(await screen.findByLabelText(DRAWING)).toBeVisible();
  });
});
