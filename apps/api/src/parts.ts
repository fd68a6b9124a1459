import type { Report, Track } from '@chalkline/shared';
import { Global, Module, type DynamicModule } from '@nestjs/common';
import type { JWTVerifyGetKey } from 'jose';
import type { Logger } from 'pino';

import type { Settings } from './settings';

export abstract class Mailer {
  abstract sendSignInCode(email: string, code: string): Promise<void>;
}

export interface AnalysisResult {
  report: Report;
  track: Track | null;
}

export abstract class Analyser {
  /** Rejects as soon as `signal` aborts. */
  abstract analyse(path: string, options: { signal: AbortSignal }): Promise<AnalysisResult>;
}

export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const SETTINGS = Symbol('settings');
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
      { provide: Mailer, useValue: parts.mailer },
      { provide: Analyser, useValue: parts.analyser },
      { provide: Clock, useValue: parts.clock },
      { provide: APPLE_KEYS, useValue: parts.appleKeys },
      { provide: LOGGER, useValue: parts.logger },
    ];
    return { module: PartsModule, providers, exports: providers };
  }
}
