import type {AttachmentFiles} from '@/shared/services/AttachmentFiles';

export function createFakeAttachmentFiles(): AttachmentFiles {
  return {};
}
