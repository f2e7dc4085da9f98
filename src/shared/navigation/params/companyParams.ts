export type CompanyParams = {
  Drivers: {presence?: 'online' | 'offline'} | undefined;
  DriverProfile: {driverId: string};
  DriverForm: {driverId?: string} | undefined;
  Staff: undefined;
  CompanyDetails: undefined;
  Settings: undefined;
};
