import {defineErrors} from '../../http/ApiError.ts';

export const attachmentErrors = defineErrors({attachment_too_large: 413});
