import Warehouse from 'lucide-react-native/icons/warehouse';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatShortAddress} from '@/entities/address/formatAddress';
import {useCompany} from '@/entities/company/useCompany';
import {Notice} from '@/shared/ui/feedback/Notice';
import {SwitchRow} from '@/shared/ui/inputs/SwitchRow';
import type {BookingFormValues} from '../model/formValues';

export function WarehouseSwitch({onToggle}: {onToggle: () => void}): ReactElement {
  const {t} = useTranslation('bookingForm');
  const {field, fieldState} = useController<BookingFormValues, 'useWarehouse'>({
    name: 'useWarehouse',
  });
  const depotAddress = useCompany().data?.depotAddress;
  const isMissing = depotAddress === null;
  const error = fieldState.error?.message;

  function changeValue(value: boolean): void {
    field.onChange(value);
    onToggle();
  }

  return (
    <>
      <View style={styles.row}>
        <SwitchRow
          icon={Warehouse}
          title={t('address.useWarehouse')}
          subtitle={
            isMissing ? t('address.noWarehouse') : depotAddress && formatShortAddress(depotAddress)
          }
          disabled={isMissing && !field.value}
          value={field.value}
          onChange={changeValue}
        />
      </View>
      {error ? <Notice tone="danger" message={error} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  // The card already pads the row.
  row: {marginVertical: -10},
});
