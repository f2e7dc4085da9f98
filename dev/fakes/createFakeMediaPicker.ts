import type {MediaPicker} from '@/shared/services/MediaPicker';

export function createFakeMediaPicker(): MediaPicker {
  return {};
}
