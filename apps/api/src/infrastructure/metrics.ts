import { failureReasonSchema } from '@chalkline/shared';
import { Injectable } from '@nestjs/common';
import { Counter, Histogram, Registry } from 'prom-client';

/** What this process counts as it works. `MetricsServer` serves it. No label names a lifter. */
@Injectable()
export class Metrics {
  readonly registry = new Registry();

  readonly requests = new Histogram({
    name: 'chalkline_request_duration_seconds',
    help: 'Time to answer a request.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30],
    registers: [this.registry],
  });

  readonly jobs = new Histogram({
    name: 'chalkline_job_duration_seconds',
    help: 'Time of one attempt at a job.',
    labelNames: ['queue', 'outcome'],
    buckets: [0.1, 0.5, 1, 2, 5, 10, 20, 60, 300],
    registers: [this.registry],
  });

  readonly analyses = new Counter({
    name: 'chalkline_analyses_total',
    help: 'Results of uploaded videos: "analysed", or the reason for a failure.',
    labelNames: ['outcome'],
    registers: [this.registry],
  });

  constructor() {
    // Prometheus sees no increase in a series whose first sample is already 1.
    for (const outcome of ['analysed', ...failureReasonSchema.options])
      this.analyses.inc({ outcome }, 0);
  }
}
