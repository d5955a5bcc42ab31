import { overviewResource, profileResource } from '@/queries/resources';
import type { ClientProfile } from '@/types/profile.type';
import { pickNewest, useOverview, useRemote, type FetchPolicy, type Remote } from './use-remote';
import { useSession } from './use-runtime';

export function useProfile(policy: FetchPolicy): Remote<ClientProfile> {
  const { data, updatedAt } = useOverview();
  return pickNewest(useRemote(profileResource, policy), [{ data: data?.profile, updatedAt }]);
}

/** For screens that visitors can open too. */
export function useClientNumber(): string | undefined {
  return useSession(({ client }) => client)?.cache.readData(overviewResource)?.profile.clientNumber;
}
