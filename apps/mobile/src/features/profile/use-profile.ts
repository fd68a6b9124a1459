import { userProfileSchema, type UserProfile } from '@chalkline/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi, type Api } from '@/api/client';
import { statusOf } from '@/api/errors';
import { KEPT_OFFLINE } from '@/api/query-cache';

export const PROFILE_KEY = ['profile'];

/** The profile, which is null until Setup is done. */
export function useProfileQuery(): UseQueryResult<UserProfile | null> {
  const api = useApi();
  return useQuery({ queryKey: PROFILE_KEY, queryFn: () => fetchProfile(api), ...KEPT_OFFLINE });
}

/** For the screens that open only after Setup. */
export function useProfile(): UserProfile {
  const { data } = useProfileQuery();
  if (!data) throw new Error('This screen needs a lifter who has finished Setup.');
  return data;
}

async function fetchProfile(api: Api): Promise<UserProfile | null> {
  try {
    return userProfileSchema.parse((await api.get('/me')).data);
  } catch (error) {
    if (statusOf(error) === 404) return null;
    throw error;
  }
}
