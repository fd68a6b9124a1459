import type { AnalysisResult } from '@chalkline/analysis';
import type { Variant } from '@chalkline/shared';
import type { ValueProvider } from '@nestjs/common';
import type { JWTVerifyGetKey } from 'jose';
import type { Logger } from 'pino';

import type { Settings } from './settings';

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

export interface AnalyseOptions {
  /** What the lifter logged the set as, which decides the checks that apply. */
  variant: Variant;
  signal: AbortSignal;
}

export interface Analyser {
  /** Rejects as soon as `signal` aborts. */
  analyse(path: string, options: AnalyseOptions): Promise<AnalysisResult>;
}

export class Clock {
  now(): Date {
    return new Date();
  }
}

export const systemClock = new Clock();

export const SETTINGS = Symbol('settings');
export const MAILER = Symbol('mailer');
export const ANALYSER = Symbol('analyser');
export const APPLE_KEYS = Symbol("Apple's key set");
export const APPLE_URL = Symbol("Apple's address");
export const LOGGER = Symbol('logger');

/** What an entry point hands to the server. */
export interface Dependencies {
  mailer: Mailer;
  analyser: Analyser;
  clock: Clock;
  appleKeys: JWTVerifyGetKey;
  /** Where Apple's tokens are fetched and revoked. */
  appleUrl: string;
  logger: Logger;
}

export function providersOf(settings: Settings, dependencies: Dependencies): ValueProvider[] {
  return [
    { provide: SETTINGS, useValue: settings },
    { provide: MAILER, useValue: dependencies.mailer },
    { provide: ANALYSER, useValue: dependencies.analyser },
    { provide: Clock, useValue: dependencies.clock },
    { provide: APPLE_KEYS, useValue: dependencies.appleKeys },
    { provide: APPLE_URL, useValue: dependencies.appleUrl },
    { provide: LOGGER, useValue: dependencies.logger },
  ];
}
