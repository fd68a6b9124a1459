import { createPrivateKey } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';

import { attempt } from 'es-toolkit';
import { z } from 'zod';

/** One analysis keeps about two cores busy: one decoding, one finding the lifter. */
const DEFAULT_ANALYSERS = Math.max(1, Math.floor(availableParallelism() / 2));

const PORT_MESSAGE = 'must be a whole number up to 65535';

const required = z.string('is not set');
const port = z.coerce
  .number(PORT_MESSAGE)
  .int(PORT_MESSAGE)
  .min(0, PORT_MESSAGE)
  .max(65_535, PORT_MESSAGE);
const count = z.coerce.number('must be a number').int('must be whole').min(1, 'must be 1 or more');

function address(protocol: RegExp, example: string): z.ZodType<string> {
  return required.pipe(z.url({ protocol, error: `must look like ${example}` }));
}

/** A key's line breaks are often written as `\n`, to keep a setting on one line. */
const privateKey = z
  .string()
  .transform((text) => attempt(() => createPrivateKey(text.replaceAll('\\n', '\n')))[1])
  .refine((key) => key !== null, { error: 'must be the text of a .p8 key file', abort: true });

const environmentSchema = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  AUTH_SECRET: required.min(32, 'must have at least 32 characters'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: required,
  MEDIA_DIR: required.transform((folder) => resolve(folder)),
  PUBLIC_URL: address(/^https?$/, 'https://api.example.com').transform((url) =>
    url.replace(/\/$/, ''),
  ),
  HOST: z.string().default('0.0.0.0'),
  PORT: port.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  OPERATOR_CONTACT: z.string().includes('@', 'must hold an e-mail address').optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKey.optional(),
  // Express takes a count of proxies, or their addresses. "true" would believe any caller.
  TRUST_PROXY: z
    .string()
    .refine(
      (value) => !/^(true|false)$/i.test(value),
      'must be a count of proxies, or a list of their addresses',
    )
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
    .default(0),
  DATABASE_POOL_SIZE: count.default(10),
  ANALYSERS: count.default(DEFAULT_ANALYSERS),
  ANALYSIS_TIMEOUT_SECONDS: count.default(60),
  ANALYSIS_QUEUE_DEPTH: count.default(200),
});

const APPLE_KEY_SETTINGS = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;

/** With only part of Apple's key, sign-ins would go unrevoked and nobody would notice. */
const settingsSchema = environmentSchema.superRefine((settings, context) => {
  if (APPLE_KEY_SETTINGS.every((name) => !settings[name])) return;
  for (const name of APPLE_KEY_SETTINGS.filter((other) => !settings[other])) {
    context.addIssue({ code: 'custom', path: [name], message: 'is not set' });
  }
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names every setting that is missing or wrong, one a line. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  // `NAME=` in an env file means that the setting was left out.
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`);
  throw new Error(problems.join('\n'));
}
