import { useCallback, useEffect, useState } from 'react';
import type { LocalFile } from '@/ports/common.port';
import { detectFileType } from '@/rules/file-checks';
import { downloadDocument } from '@/services/documents.api';
import { downloadOfficialFile, UntrustedHostError, type Download } from '@/services/official-files.api';
import { ignoreError } from '@/store/task-queue';
import { isRefusal } from '@/types/api-error.type';
import type { Remote } from './use-remote';
import { useAgency, useClient, usePorts } from './use-runtime';

export type OpenedFile = LocalFile & { title: string };
export type RemoteFile = Remote<OpenedFile> & { isUntrusted: boolean };

/** Holds a plaintext copy of what `loadFile` returns for as long as the component is mounted. */
function useTemporaryFile(loadFile: () => Promise<Download>): RemoteFile {
  const { files } = useClient();
  const { temporaryFiles } = usePorts();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ data?: OpenedFile; error?: Error }>({});

  useEffect(() => {
    let isCurrent = true;
    const copy = loadFile().then(async ({ title, bytes }) => {
      const mimeType = detectFileType(bytes) ?? 'application/octet-stream';
      return { ...(await files.writeTemporaryCopy(title, mimeType, bytes)), title };
    });
    copy.then(
      (data) => isCurrent && setResult({ data }),
      (error: Error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
      copy.then(({ uri }) => temporaryFiles.delete(uri), ignoreError);
    };
  }, [loadFile, files, temporaryFiles, attemptCount]);

  return {
    data: result.data,
    error: result.error ?? null,
    isUntrusted: result.error instanceof UntrustedHostError,
    updatedAt: 0,
    async refreshData() {
      setResult({});
      setAttemptCount(attemptCount + 1);
    },
  };
}

export function useStoredFileCopy(fileId: string): RemoteFile {
  const { files } = useClient();
  return useTemporaryFile(
    useCallback(async () => ({ title: fileId, bytes: await files.readFile(fileId) }), [files, fileId]),
  );
}

export function useDocumentDownload(documentId: string, title: string): RemoteFile {
  const { http } = useClient();
  return useTemporaryFile(
    useCallback(
      async () => ({ title, bytes: await downloadDocument(http, documentId) }),
      [http, documentId, title],
    ),
  );
}

export function useOfficialFileDownload(fileId: string): RemoteFile {
  const { http, anonymousHttp, synchronizer } = useClient();
  const agency = useAgency();
  return useTemporaryFile(
    useCallback(async () => {
      try {
        return await downloadOfficialFile(http, anonymousHttp, agency, fileId);
      } catch (error) {
        // Consent was withdrawn on the website. The refresh reloads the profile and drops the cached list.
        if (isRefusal(error, 403)) await synchronizer.refreshData();
        throw error;
      }
    }, [http, anonymousHttp, synchronizer, agency, fileId]),
  );
}
