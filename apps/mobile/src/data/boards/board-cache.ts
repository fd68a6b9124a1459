import {
  boardCategorySchema,
  boardPeriodSchema,
  boardSchema,
  type BoardQuery,
} from '@chalkline/shared';
import { z } from 'zod';

import type { KeyValueStore } from '@/device/key-value-store';

export type BoardChoice = Pick<BoardQuery, 'category' | 'period'>;

const datedBoardSchema = boardSchema.extend({ fetchedAt: z.iso.datetime(), day: z.iso.date() });

/** A board with when it was fetched, and the day whose week or month it covers. */
export type DatedBoard = z.infer<typeof datedBoardSchema>;

export async function readCachedBoard(
  storage: KeyValueStore,
  userId: string,
  choice: BoardChoice,
): Promise<DatedBoard | null> {
  const saved = await storage.getItem(keyOf(userId, choice));
  return saved === null ? null : datedBoardSchema.parse(JSON.parse(saved));
}

export function cacheBoard(
  storage: KeyValueStore,
  userId: string,
  choice: BoardChoice,
  board: DatedBoard,
): Promise<void> {
  return storage.setItem(keyOf(userId, choice), JSON.stringify(board));
}

export async function eraseCachedBoards(storage: KeyValueStore, userId: string): Promise<void> {
  const keys = boardCategorySchema.options.flatMap((category) =>
    boardPeriodSchema.options.map((period) => keyOf(userId, { category, period })),
  );
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

function keyOf(userId: string, { category, period }: BoardChoice): string {
  return `leaderboard:${userId}:${category}:${period}`;
}
