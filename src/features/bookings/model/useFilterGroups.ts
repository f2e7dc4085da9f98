import {useTranslation} from 'react-i18next';
import {useDriverList} from '@/entities/driver/useDriverList';
import {useVehicleList} from '@/entities/vehicle/useVehicleList';
import {BookingStatus, JobType, PaymentType} from '@/shared/api/generated/api.schemas';
import type {FilterName} from './dayFilters';

export interface FilterGroup {
  name: FilterName;
  options: {value: string; label: string}[];
}

export function useFilterGroups(): FilterGroup[] {
  const {t} = useTranslation('bookingTerms');
  const drivers = useDriverList().data ?? [];
  const vehicles = useVehicleList().data ?? [];
  return [
    {
      name: 'status',
      options: Object.values(BookingStatus).map(value => ({value, label: t(`status.${value}`)})),
    },
    {
      name: 'jobType',
      options: Object.values(JobType).map(value => ({value, label: t(`jobType.${value}`)})),
    },
    {
      name: 'paymentType',
      options: Object.values(PaymentType).map(value => ({value, label: t(`paymentType.${value}`)})),
    },
    {name: 'driverId', options: drivers.map(({id, name}) => ({value: id, label: name}))},
    {name: 'vehicleId', options: vehicles.map(({id, rego}) => ({value: id, label: rego}))},
  ];
}
