import { userProfileSchema, type ProfileEdit, type UserProfile } from '@chalkline/shared';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi, type Api } from '@/data/api/client';
import { statusOf } from '@/lib/api-errors';

const PROFILE_KEY = ['profile'];

/** The profile, which is null until Setup is done. */
export function useProfileQuery(): UseQueryResult<UserProfile | null> {
  const api = useApi();
  return useQuery({ queryKey: PROFILE_KEY, queryFn: () => fetchProfile(api) });
}

/** For the screens that open only after Setup. */
export function useProfile(): UserProfile {
  const { data } = useProfileQuery();
  if (!data) throw new Error('This screen needs a lifter who has finished Setup.');
  return data;
}

/** Sends only the fields it is given. The first save completes Setup. */
export function useSaveProfile(): UseMutationResult<UserProfile, Error, ProfileEdit> {
  const api = useApi();
  const queries = useQueryClient();
  return useMutation({
    // One at a time, so that a slow reply never undoes a later change.
    scope: { id: 'profile' },
    mutationFn: async (edit) => userProfileSchema.parse((await api.patch('/me', edit)).data),
    onSuccess: async (profile) => {
      await queries.cancelQueries({ queryKey: PROFILE_KEY });
      queries.setQueryData(PROFILE_KEY, profile);
      // A name, and joining or leaving, show on the boards.
      void queries.invalidateQueries({ queryKey: ['leaderboard'] });
    },
  });
}

async function fetchProfile(api: Api): Promise<UserProfile | null> {
  try {
    return userProfileSchema.parse((await api.get('/me')).data);
  } catch (error) {
    if (statusOf(error) === 404) return null;
    throw error;
  }
}
