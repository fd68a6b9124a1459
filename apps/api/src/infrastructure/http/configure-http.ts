import { API_HEADER } from '@chalkline/shared';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { logRequests } from '../logging';
import { Metrics } from '../metrics';
import type { Settings } from '../settings';
import { serveOpenApi } from './open-api';
import { RefusalFilter } from './refusal.filter';
import { invalidFields } from './refusals';

/** Twice the largest honest body, which is one that holds Apple's identity token. */
const MAX_JSON_BYTES = 16 * 1024;

/** Time for the largest video over a gym's 1 Mbit/s. Node's own limit is five minutes. */
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;
/** A phone that loses its signal never says goodbye. */
const SILENCE_TIMEOUT_MS = 2 * 60 * 1000;
/** Longer than a proxy's usual minute, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 75 * 1000;

const validation = new StandardSchemaValidationPipe({
  exceptionFactory(issues) {
    const fields: Record<string, string> = {};
    for (const { path, message } of issues) {
      const name = path?.[0];
      if (typeof name === 'string') fields[name] ??= message;
      else fields.body = 'Send a JSON object, as application/json.';
    }
    return invalidFields(fields);
  },
});

/** What every request passes through, whatever its feature. */
export function configureHttp(
  app: NestExpressApplication,
  settings: Settings,
  logger: Logger,
): void {
  const server = app.getHttpServer();
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  server.timeout = SILENCE_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_MS;

  app.set('trust proxy', settings.TRUST_PROXY);
  app.use(timeRequests(app.get(Metrics)));
  app.use(logRequests(logger), helmet(), markAsOurs, forbidCaching, compression());
  app.useBodyParser('json', { limit: MAX_JSON_BYTES });
  app.useGlobalPipes(validation);
  app.useGlobalFilters(new RefusalFilter());
  serveOpenApi(app);
}

function markAsOurs(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader(API_HEADER, '1');
  next();
}

/** A phone's HTTP cache would keep notes after their account is gone. The app has its own copy. */
function forbidCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** By the route's pattern and not its path, so that a caller cannot make up new series. */
function timeRequests({ requests }: Metrics): RequestHandler {
  return (request, response, next) => {
    const stopTimer = requests.startTimer({ method: request.method });
    response.on('finish', () => {
      const route = request.route as { path: string } | undefined;
      stopTimer({ route: route?.path ?? 'none', status: response.statusCode });
    });
    next();
  };
}
