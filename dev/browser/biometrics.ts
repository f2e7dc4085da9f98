import type {Biometrics} from '@/shared/services/Biometrics';

export const biometrics: Biometrics = {};
