import {defineErrors} from '../../http/ApiError.ts';

export const labelErrors = defineErrors({labels_not_enabled: 422, too_many_labels: 422});
