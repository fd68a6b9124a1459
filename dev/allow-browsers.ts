import { API_HEADER } from '@chalkline/shared';
import type { NextFunction, Request, Response } from 'express';

import type { Server } from '../apps/api/src/server';

/** Lets the browser preview, which has another origin, call the API and play its videos. */
export function allowBrowsers({ app }: Server): void {
  app.enableCors({ exposedHeaders: [API_HEADER, 'ETag', 'Retry-After', 'Content-Disposition'] });
  app.use((_request: Request, response: Response, next: NextFunction) => {
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    next();
  });
}
