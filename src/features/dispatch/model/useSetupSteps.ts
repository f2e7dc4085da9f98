import type {LucideIcon} from 'lucide-react-native';
import IdCard from 'lucide-react-native/icons/id-card';
import Receipt from 'lucide-react-native/icons/receipt';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import {useRateCardList} from '@/entities/rate-card/useRateCardList';
import type {DispatchSummary} from '@/shared/api/generated/api.schemas';

interface SetupStep {
  name: 'depot' | 'rateCard' | 'driver' | 'vehicle';
  icon: LucideIcon;
  screen: 'CompanyDetails' | 'RateCards' | 'DriverForm' | 'VehicleForm';
  isDone: boolean;
}

export function useSetupSteps(summary: DispatchSummary, hasDepot: boolean): SetupStep[] {
  const {data: rateCards} = useRateCardList();
  return [
    {name: 'depot', icon: Warehouse, screen: 'CompanyDetails', isDone: hasDepot},
    {name: 'rateCard', icon: Receipt, screen: 'RateCards', isDone: Boolean(rateCards?.length)},
    {
      name: 'vehicle',
      icon: Truck,
      screen: 'VehicleForm',
      isDone: summary.activeVehicleCount + summary.offlineVehicleCount > 0,
    },
    {name: 'driver', icon: IdCard, screen: 'DriverForm', isDone: summary.driverCount > 0},
  ];
}
