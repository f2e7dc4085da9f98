import type {DriverFormValues} from './driverFormValues';

export const DRIVER_FORM_TABS = ['personal', 'work', 'tax', 'payment'] as const;

export type DriverFormTab = (typeof DRIVER_FORM_TABS)[number];

export const TAB_FIELD_NAMES: Record<DriverFormTab, (keyof DriverFormValues)[]> = {
  personal: ['name', 'phone'],
  work: ['licenceNo', 'employmentType'],
  tax: ['tfn', 'abn'],
  payment: ['bankBsb', 'bankAccount'],
};

/** Returns the tabs that hold any of `fieldNames`, in tab order. */
export function getTabsOfFields(fieldNames: string[]): DriverFormTab[] {
  return DRIVER_FORM_TABS.filter(tab =>
    TAB_FIELD_NAMES[tab].some(name => fieldNames.includes(name)),
  );
}
