import type {LucideIcon} from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type {BiometricMethod} from '@/shared/services/Biometrics';

export const BIOMETRIC_ICONS: Record<BiometricMethod, LucideIcon> = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  generic: FingerprintPattern,
};
