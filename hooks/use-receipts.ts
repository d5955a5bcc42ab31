import { useMemo } from 'react';
import { changeReportsResource, documentsResource } from '@/queries/resources';
import { getMatterTitle } from '@/rules/entry-texts';
import { listReceipts, type Matter, type Receipt } from '@/rules/receipts';
import { useApplications } from './use-applications';
import { useFormatter } from './use-display';
import { useEntries } from './use-outbox';
import { useRemote, useRemoteList, type RemoteList } from './use-remote';
import { useUploadRequests } from './use-upload-requests';

export function useReceipts(): RemoteList<Receipt> {
  const documents = useRemoteList(documentsResource);
  const reports = useRemote(changeReportsResource);
  const entries = useEntries();
  const data = useMemo(() => {
    const isLoaded = documents.data && reports.data;
    const receipts = listReceipts({
      documents: (isLoaded && documents.data) ?? [],
      changeReports: (isLoaded && reports.data) ?? [],
      hasMoreDocuments: Boolean(documents.hasMore),
      entries,
    });
    return isLoaded || receipts.length > 0 ? receipts : undefined;
  }, [documents.data, documents.hasMore, reports.data, entries]);
  return { ...documents, data, error: documents.error ?? reports.error };
}

export function useMatterTitles(): (matter: Matter) => string {
  const formatter = useFormatter();
  const requests = useUploadRequests('cacheOnly').data;
  const applications = useApplications('cacheOnly').data;
  return useMemo(() => {
    const titlesById = new Map([
      ...(requests ?? []).map(({ id, title }) => [id, title] as const),
      ...(applications ?? []).map(({ id, type }) => [id, type] as const),
    ]);
    return (matter) => getMatterTitle(formatter, matter, titlesById);
  }, [formatter, requests, applications]);
}
