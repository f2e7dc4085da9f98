import type {StaffUser} from '@/shared/api/generated/api.schemas';

export type CompanyParams = {
  Drivers: {presence?: 'online' | 'offline'} | undefined;
  DriverProfile: {driverId: string};
  DriverForm: {driverId?: string} | undefined;
  Staff: undefined;
  StaffForm: {user?: StaffUser} | undefined;
  CompanyDetails: undefined;
  Settings: undefined;
  ChangePassword: undefined;
};
