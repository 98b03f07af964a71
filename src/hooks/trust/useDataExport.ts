import { useMutation, useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/errors';
import { getDataExport, requestDataExport } from '@/api/generated/privacy';
import { downloadFile } from '@/api/mediaFiles';
import { queryClient } from '@/api/queryClient';
import { getServices } from '@/services/registry';
import { showErrorToast } from '@/stores/toastStore';

const EXPORT_QUERY_KEY = ['data-export'] as const;
const POLL_INTERVAL_MS = 3000;
const ARCHIVE_FILE_NAME = 'twirl-data.zip';

/** The latest export, or null when there is none. It is polled while it is being prepared. */
export function useDataExport() {
  return useQuery({
    queryKey: EXPORT_QUERY_KEY,
    queryFn: () => getDataExport().catch(ignoreNotFound),
    refetchInterval: ({ state }) => state.data?.status === 'preparing' && POLL_INTERVAL_MS,
    staleTime: 0,
  });
}

export function useRequestExport() {
  return useMutation({
    mutationFn: () => requestDataExport(),
    onSuccess: (dataExport) => queryClient.setQueryData(EXPORT_QUERY_KEY, dataExport),
    onError: showErrorToast,
  });
}

async function shareArchive(downloadUrl: string) {
  await getServices().sharing.shareFile(await downloadFile(downloadUrl, ARCHIVE_FILE_NAME), 'application/zip');
}

/** Downloads the archive and opens the share sheet, from which the user saves or sends it. */
export function useShareArchive() {
  return useMutation({ mutationFn: shareArchive, onError: showErrorToast });
}
