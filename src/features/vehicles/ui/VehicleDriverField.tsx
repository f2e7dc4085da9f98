import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DriverPickerSheet} from '@/entities/driver/DriverPickerSheet';
import {useDriverList} from '@/entities/driver/useDriverList';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {SelectField} from '@/shared/ui/inputs/SelectField';
import type {VehicleFormValues} from '../model/vehicleForm';

export function VehicleDriverField({control}: {control: Control<VehicleFormValues>}): ReactElement {
  const {t} = useTranslation(['vehicles', 'common']);
  const picker = useDisclosure();
  const {field, fieldState} = useController({control, name: 'driverId'});
  const selectedDriver = useDriverList().data?.find(driver => driver.id === field.value);

  return (
    <>
      <SelectField
        icon={User}
        label={t('driver')}
        value={selectedDriver?.name}
        placeholder={field.value ? t('common:loading') : t('noDriver')}
        error={fieldState.error?.message}
        onPress={picker.open}
      />
      <DriverPickerSheet
        isVisible={picker.isOpen}
        onClose={picker.close}
        title={t('driver')}
        selectedId={field.value}
        noneLabel={t('noDriver')}
        onSelect={driver => field.onChange(driver?.id ?? null)}
      />
    </>
  );
}
