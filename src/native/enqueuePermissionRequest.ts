import {createSerialQueue} from './createSerialQueue';

/** Android denies a request that overlaps another, and React Native then never resolves the first. */
export const enqueuePermissionRequest = createSerialQueue();
