import { z } from 'zod';

import { characterCount } from './text';
import { unitSchema } from './units';
import { weightKgSchema, type WeightRange } from './weight-input';

export const BODYWEIGHT_RANGE: WeightRange = { minKg: 20, maxKg: 400 };

/** Controls, line breaks and direction overrides could garble the rows around a name. */
const DISRUPTIVE = /[\p{Cc}\p{Cs}\u2028-\u202E\u2066-\u2069]/u;
/** A few letters, such as the Hangul filler, are drawn as nothing. */
const VISIBLE = /(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{N}\p{P}\p{S}]/u;

export const displayNameSchema = z
  .string('Enter a name.')
  .trim()
  .normalize()
  .refine((name) => characterCount(name) >= 3 && characterCount(name) <= 20, {
    error: 'Use 3 to 20 characters.',
    abort: true,
  })
  .refine(
    (name) => VISIBLE.test(name) && !DISRUPTIVE.test(name),
    'A name cannot hold hidden or control characters.',
  );

export const profileFieldsSchema = z.object({
  displayName: displayNameSchema,
  unit: unitSchema,
  bodyweightKg: weightKgSchema(BODYWEIGHT_RANGE).nullable(),
  leaderboardOptIn: z.boolean(),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const profileEditSchema = profileFieldsSchema.partial();
export type ProfileEdit = z.infer<typeof profileEditSchema>;

export const userProfileSchema = profileFieldsSchema.extend({
  id: z.string(),
  createdAt: z.iso.datetime(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;
