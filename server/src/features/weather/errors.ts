import {defineErrors} from '../../http/ApiError.ts';

export const weatherErrors = defineErrors({weather_unavailable: 503});
