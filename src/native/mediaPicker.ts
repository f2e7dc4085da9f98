import type {MediaPicker} from '@/shared/services/MediaPicker';

export const mediaPicker: MediaPicker = {};
