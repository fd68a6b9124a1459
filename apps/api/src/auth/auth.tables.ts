import { boolean, index, pgTable, text, timestamp, unique } from 'drizzle-orm/pg-core';

import { moment } from '../infrastructure/database/columns';

// The first four tables are better-auth's, with every column that it expects.

/** Everything that a lifter owns references this row, and is deleted with it. */
export const users = pgTable('users', {
  id: text().primaryKey(),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull(),
  image: text(),
  createdAt: moment(),
  updatedAt: moment(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    ipAddress: text(),
    userAgent: text(),
    expiresAt: moment(),
    createdAt: moment(),
    updatedAt: moment(),
  },
  (table) => [index().on(table.userId)],
);

/** A user's identity at Apple. */
export const accounts = pgTable(
  'accounts',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    providerId: text().notNull(),
    accountId: text().notNull(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: timestamp({ withTimezone: true }),
    refreshTokenExpiresAt: timestamp({ withTimezone: true }),
    scope: text(),
    password: text(),
    createdAt: moment(),
    updatedAt: moment(),
  },
  (table) => [
    index().on(table.userId),
    unique('accounts_identity_unique').on(table.providerId, table.accountId),
  ],
);

/** The sign-in codes that are waiting to be used. */
export const verifications = pgTable(
  'verifications',
  {
    id: text().primaryKey(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: moment(),
    createdAt: moment(),
    updatedAt: moment(),
  },
  (table) => [index().on(table.identifier)],
);

/** Ours, not better-auth's: the refresh token by which an Apple sign-in can be revoked. */
export const appleGrants = pgTable('apple_grants', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  encryptedToken: text().notNull(),
});

/** The dead tokens of deleted accounts, with nothing to say whose they were. */
export const deletedSessions = pgTable('deleted_sessions', { token: text().primaryKey() });
