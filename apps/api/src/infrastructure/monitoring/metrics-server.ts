import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';

import { Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { Logger } from 'pino';
import { collectDefaultMetrics, Registry } from 'prom-client';

import { LOGGER, SETTINGS } from '../dependencies';
import { Metrics } from '../metrics';
import type { Settings } from '../settings';
import { Gauges } from './gauges';

/** Serves Prometheus on a port of its own, so that the API's proxy cannot expose it. */
@Injectable()
export class MetricsServer implements OnModuleDestroy {
  private readonly server = createServer(
    (request, response) => void this.answer(request, response),
  );

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly metrics: Metrics,
    private readonly gauges: Gauges,
  ) {}

  /** Does nothing unless `METRICS_PORT` is set. */
  async listen(): Promise<void> {
    const { METRICS_HOST, METRICS_PORT } = this.settings;
    if (METRICS_PORT === undefined) return;
    collectDefaultMetrics({ register: this.metrics.registry });
    await once(this.server.listen(METRICS_PORT, METRICS_HOST), 'listening');
    this.logger.info({ address: this.server.address() }, 'Metrics are being served');
  }

  onModuleDestroy(): void {
    this.server.close();
  }

  private async answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.url !== '/metrics') {
      response.writeHead(404).end();
      return;
    }
    const registry = Registry.merge([this.metrics.registry, await this.gauges.read()]);
    response.writeHead(200, { 'Content-Type': registry.contentType }).end(await registry.metrics());
  }
}
