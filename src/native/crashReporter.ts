import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from '@/shared/services/CrashReporter';

/** False in a debug build made without the Firebase files. */
function isFirebaseConfigured(): boolean {
  return getApps().length > 0;
}

export const crashReporter: CrashReporter = {
  setStaffId(staffId) {
    if (isFirebaseConfigured()) {
      void setUserId(getCrashlytics(), staffId ?? '');
    }
  },
  recordError(error) {
    if (isFirebaseConfigured()) {
      recordError(getCrashlytics(), error instanceof Error ? error : new Error(String(error)));
    } else {
      console.error(error);
    }
  },
};
