import type {AttachmentFiles} from '@/shared/services/AttachmentFiles';

export const attachmentFiles: AttachmentFiles = {};
