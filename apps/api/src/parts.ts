import type { AnalysisResult } from '@chalkline/analysis';
import { Global, Module, type DynamicModule } from '@nestjs/common';
import type { JWTVerifyGetKey } from 'jose';
import type { Logger } from 'pino';

import type { Settings } from './settings';

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

export interface Analyser {
  /** Rejects as soon as `signal` aborts. */
  analyse(path: string, options: { signal: AbortSignal }): Promise<AnalysisResult>;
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
export const LOGGER = Symbol('logger');

/** What an entry point hands to the server. */
export interface ServerParts {
  mailer: Mailer;
  analyser: Analyser;
  clock: Clock;
  appleKeys: JWTVerifyGetKey;
  logger: Logger;
}

/** Lets any feature inject the settings or a part. */
@Global()
@Module({})
export class PartsModule {
  static of(settings: Settings, parts: ServerParts): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: MAILER, useValue: parts.mailer },
      { provide: ANALYSER, useValue: parts.analyser },
      { provide: Clock, useValue: parts.clock },
      { provide: APPLE_KEYS, useValue: parts.appleKeys },
      { provide: LOGGER, useValue: parts.logger },
    ];
    return { module: PartsModule, providers, exports: providers };
  }
}
