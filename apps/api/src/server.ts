import 'reflect-metadata';

import type { NestApplicationOptions } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';

import { AppModule } from './app.module';
import type { Dependencies } from './infrastructure/dependencies';
import { configureHttp } from './infrastructure/http/configure-http';
import { JobQueue } from './infrastructure/jobs/job-queue';
import { Heartbeat } from './infrastructure/monitoring/heartbeat';
import type { Settings } from './infrastructure/settings';
import { migrateDatabase } from './migrate';

/** A paused player can hold its request open for ever, so closing waits only this long. */
const CLOSE_GRACE_MS = 8000;

const NEST_OPTIONS: NestApplicationOptions = {
  logger: false,
  abortOnError: false,
  bodyParser: false,
  // So that /lifts/export is not taken for /lifts/:id.
  routeResolutionStrategy: 'specificity',
};

export interface Server {
  /** Takes further middleware until `listen` or `work` is called. */
  app: NestExpressApplication;
  /** Starts answering requests, and gives the address. */
  listen(): Promise<string>;
  /** Starts taking jobs from the queue. */
  work(): Promise<void>;
  /** Finishes open requests, and returns unfinished jobs to the queue. */
  close(): Promise<void>;
}

/** Migrates the database and builds a server on it, which does nothing until it is told to. */
export async function createServer(
  settings: Settings,
  dependencies: Dependencies,
): Promise<Server> {
  await migrateDatabase(settings.DATABASE_URL);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.of(settings, dependencies),
    NEST_OPTIONS,
  );
  configureHttp(app, settings, dependencies.logger);

  return {
    app,
    async listen() {
      await app.listen(settings.PORT, settings.HOST);
      return app.getUrl();
    },
    async work() {
      await app.init();
      await app.get(Heartbeat).start();
      app.get(JobQueue).startWorking();
    },
    async close() {
      const cutOff = setTimeout(() => app.getHttpServer().closeAllConnections(), CLOSE_GRACE_MS);
      await app.close();
      clearTimeout(cutOff);
    },
  };
}
