import { format } from 'node:util';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// Screens wait on a real server, which may be sharing a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// react-query forgets unused data minutes later, and Jest would wait for that before exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

// React takes a stack and the time for every component. Jest makes each stack 100 deep, and React
// Native's preset records each call of the clock, which together add a fifth to a screen's test.
Error.stackTraceLimit = 10;
performance.now = Date.now;

let complaints: string[] = [];

beforeEach(() => {
  // The server answers when it is ready, so no act() can surround the updates that follow.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  complaints = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

afterEach(() => {
  if (complaints.length > 0) throw new Error(`The app logged:\n${complaints.join('\n')}`);
});
