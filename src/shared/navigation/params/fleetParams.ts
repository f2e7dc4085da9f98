export type FleetParams = {
  VehicleDetail: {vehicleId: string};
  VehicleForm: {vehicleId?: string} | undefined;
  FleetMap: undefined;
  NeedsAttention: undefined;
};
