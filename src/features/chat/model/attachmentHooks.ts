import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useOpenDocument} from '@/entities/document/useOpenDocument';
import {getAttachmentPath} from '@/entities/message/messageRules';
import {downloadAttachment} from '@/shared/api/generated/attachments';
import {useServices} from '@/shared/services/useServices';
import type {RowAttachment} from './threadRows';

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

function downloadContent(attachmentId: string): Promise<Blob> {
  return downloadAttachment(attachmentId, {timeout: DOWNLOAD_TIMEOUT_MS});
}

/** Returns a local URI of the photo. The outbox's copy stays on screen while the sent one downloads. */
export function usePhotoUri({id, mimeType, path}: RowAttachment): UseQueryResult<string | null> {
  const {attachmentFiles} = useServices();
  return useQuery({
    queryKey: ['photoUri', id, path],
    queryFn: () =>
      path
        ? attachmentFiles.findStoredUri(path)
        : attachmentFiles.loadCachedUri(getAttachmentPath(id, mimeType), () => downloadContent(id)),
    placeholderData: keepPreviousData,
  });
}

export function useOpenFile({id, name}: RowAttachment): {openFile: () => void; isOpening: boolean} {
  const {mutate, isPending} = useOpenDocument();
  return {
    openFile: () => mutate({title: name, fileName: name, download: () => downloadContent(id)}),
    isOpening: isPending,
  };
}
