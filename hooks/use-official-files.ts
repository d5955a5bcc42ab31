import { useEffect } from 'react';
import { officialFilesResource } from '@/queries/resources';
import type { OfficialFile } from '@/types/official-file.type';
import { useProfile } from './use-profile';
import { useOverview, useRemoteList, type Remote, type RemoteList } from './use-remote';
import { useClient } from './use-runtime';

/** Mount only with consent: it requests the list. */
export function useOfficialFiles(): RemoteList<OfficialFile> {
  return useRemoteList(officialFilesResource);
}

/** Reads the profile again, because consent is given and withdrawn on the website. */
export function usePdfConsent(): Remote<boolean> {
  const { synchronizer } = useClient();
  const profile = useProfile('fetch');
  const hasConsent = profile.data?.decisionPdfConsent;
  const overviewConsent = useOverview().data?.profile.decisionPdfConsent;
  const hasChanged = overviewConsent !== undefined && overviewConsent !== hasConsent;

  useEffect(() => {
    if (hasChanged) void synchronizer.refreshData(['officialFiles']);
  }, [synchronizer, hasChanged]);

  return { ...profile, data: hasConsent };
}
