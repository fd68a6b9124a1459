import {
  userProfileSchema,
  type ProfileEdit,
  type ProfileFields,
  type UserProfile,
} from '@chalkline/shared';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi, type Api } from '@/data/api/client';
import { refetchAfterChange } from '@/data/api/refetch-after-change';
import { statusOf } from '@/lib/api-errors';

export const PROFILE_KEY = ['profile'];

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

/** Where another phone has finished Setup first, its profile stands and is taken instead. */
export function useFinishSetup(): (fields: ProfileFields) => Promise<'saved' | 'already-set-up'> {
  const api = useApi();
  const queries = useQueryClient();
  return async (fields) => {
    try {
      await storeProfile(queries, userProfileSchema.parse((await api.post('/me', fields)).data));
      return 'saved';
    } catch (error) {
      if (statusOf(error) !== 409) throw error;
      await storeProfile(queries, await fetchProfile(api));
      return 'already-set-up';
    }
  };
}

/** Sends only the fields it is given. */
export function useSaveProfile(): UseMutationResult<UserProfile, Error, ProfileEdit> {
  const api = useApi();
  const queries = useQueryClient();
  return useMutation({
    // One at a time, so that a slow reply never undoes a later change.
    scope: { id: 'profile' },
    mutationFn: async (edit) => userProfileSchema.parse((await api.patch('/me', edit)).data),
    onSuccess: async (profile) => {
      await storeProfile(queries, profile);
      // A name, and joining or leaving, show on the boards.
      void refetchAfterChange(queries, ['leaderboard']);
    },
  });
}

/** A fetch that is still on its way would bring back the old profile. */
async function storeProfile(queries: QueryClient, profile: UserProfile | null): Promise<void> {
  await queries.cancelQueries({ queryKey: PROFILE_KEY });
  queries.setQueryData(PROFILE_KEY, profile);
}

async function fetchProfile(api: Api): Promise<UserProfile | null> {
  try {
    return userProfileSchema.parse((await api.get('/me')).data);
  } catch (error) {
    if (statusOf(error) === 404) return null;
    throw error;
  }
}
