import type {Attention} from '@/shared/api/generated/api.schemas';

export type FleetParams = {
  VehicleDetail: {vehicleId: string};
  VehicleForm: {vehicleId?: string} | undefined;
  FleetMap: undefined;
  NeedsAttention: {groupName?: keyof Attention} | undefined;
};
