import {array, number, object, string, type ObjectSchema} from 'yup';
import type {NewVehicle, Vehicle, VehicleSchedule} from '@/shared/api/generated/api.schemas';
import {createNumberRule, createTextRule, requireValue} from '@/shared/forms/fieldRules';
import {i18n} from '@/shared/i18n/i18n';
import {parseDecimal} from '@/shared/lib/numbers';

const DEFAULT_SCHEDULE = {days: [1, 2, 3, 4, 5], start: '07:00', end: '17:00'};

export interface VehicleFormValues {
  rego: string;
  driverId: string | null;
  capacityM3: string;
  maxWeightKg: string;
  maxStops: string;
  schedule: VehicleSchedule;
}

export const vehicleFormSchema: ObjectSchema<VehicleFormValues> = object({
  rego: requireValue(createTextRule(40)),
  driverId: string().nullable().defined(),
  capacityM3: requireValue(createNumberRule({min: 0.01, max: 1000})),
  maxWeightKg: requireValue(createNumberRule({min: 1, max: 100_000})),
  maxStops: requireValue(createNumberRule({min: 1, max: 1000, isInteger: true})),
  schedule: object({
    days: array(number().defined()).defined().min(1, i18n.t('vehicles:form.daysRequired')),
    start: string().defined(),
    end: string()
      .defined()
      .test(
        'afterStart',
        i18n.t('errors:invalid_schedule'),
        (end, {parent}) => end > (parent as VehicleSchedule).start,
      ),
  }),
});

export function toVehicleFormValues(vehicle: Vehicle | undefined): VehicleFormValues {
  return {
    rego: vehicle?.rego ?? '',
    driverId: vehicle?.driverId ?? null,
    capacityM3: String(vehicle?.capacityM3 ?? ''),
    maxWeightKg: String(vehicle?.maxWeightKg ?? ''),
    maxStops: String(vehicle?.maxStops ?? ''),
    schedule: vehicle?.schedule ?? DEFAULT_SCHEDULE,
  };
}

export function toVehicleInput(values: VehicleFormValues): NewVehicle {
  return {
    ...values,
    capacityM3: Number(parseDecimal(values.capacityM3)),
    maxWeightKg: Number(parseDecimal(values.maxWeightKg)),
    maxStops: Number(parseDecimal(values.maxStops)),
  };
}
