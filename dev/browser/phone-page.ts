import type { SignedIn } from '@chalkline/shared';
import { chromium, type Browser, type Page } from 'playwright-core';
import which from 'which';

/** Long enough for a real analysis on a busy machine. */
const PATIENCE_MS = 90_000;

export const PHONE_SIZE = { width: 390, height: 844 };

interface PhoneOptions {
  previewUrl: string;
  apiUrl: string;
  /** Opens the app already signed in. */
  account?: SignedIn;
  colorScheme?: 'dark' | 'light';
  width?: number;
  height?: number;
}

export async function launchChromium(): Promise<Browser> {
  const executablePath = await which(process.env.CHROMIUM ?? 'chromium', { nothrow: true });
  if (executablePath === null) {
    throw new Error('Chromium was not found: put it on the PATH, or name it in CHROMIUM.');
  }
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/** A blank phone-sized page with storage of its own. `page.goto('/')` opens the preview. */
export async function openPhone(browser: Browser, options: PhoneOptions): Promise<Page> {
  const {
    previewUrl,
    apiUrl,
    account,
    colorScheme = 'dark',
    width,
    height,
  } = { ...PHONE_SIZE, ...options };
  const localStorage = [{ name: 'api-url', value: apiUrl }];
  if (account) {
    const { token, userId } = account;
    localStorage.push({ name: 'keychain/sign-in', value: JSON.stringify({ token, userId }) });
  }
  const page = await browser.newPage({
    baseURL: previewUrl,
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme,
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  page.setDefaultTimeout(PATIENCE_MS);
  return page;
}
