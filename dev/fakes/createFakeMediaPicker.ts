import type {MediaPicker, PickedFile} from '@/shared/services/MediaPicker';

interface FakeMediaPicker extends MediaPicker {
  /** Null is a cancelled picker. */
  setResult(result: PickedFile | Error | null): void;
}

export function createFakeMediaPicker(): FakeMediaPicker {
  let nextResult: PickedFile | Error | null = null;
  return {
    pickFile: () =>
      nextResult instanceof Error ? Promise.reject(nextResult) : Promise.resolve(nextResult),
    setResult(result) {
      nextResult = result;
    },
  };
}
