import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/buttons/Button';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {Notice} from '@/shared/ui/feedback/Notice';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import {formatSubject} from '../model/bookingSummary';
import {useAssignForm} from '../model/useAssignForm';
import type {ActionSheetProps} from '../model/useBookingActions';
import {AssignmentOptions} from './AssignmentOptions';

export function AssignSheet(sheet: ActionSheetProps): ReactElement {
  const {t} = useTranslation('bookings');
  const [searchText, setSearchText] = useState('');
  const {optionsQuery, selectedOption, selectDriver, capacityWarning, mutation} =
    useAssignForm(sheet);
  const assignLabel = selectedOption
    ? t('assign.confirm', {name: selectedOption.driverName})
    : t('assign.choose');

  return (
    <Sheet
      isVisible={sheet.isVisible}
      onClose={sheet.onClose}
      icon={UserPlus}
      title={t('assign.title', {subject: formatSubject(sheet.bookings)})}
      subtitle={t('assign.subtitle')}
      toolbar={
        <SearchField label={t('assign.search')} value={searchText} onChangeText={setSearchText} />
      }
      footer={
        <>
          {capacityWarning !== null && <Notice tone="warning" message={capacityWarning} />}
          <ErrorNotice error={mutation.error} />
          <Button
            label={capacityWarning === null ? assignLabel : t('capacity.override')}
            isDisabled={!selectedOption}
            isLoading={mutation.isPending}
            onPress={mutation.mutate}
          />
        </>
      }>
      <QueryView query={optionsQuery} skeleton={<RowsSkeleton variant="rows" />}>
        {options => (
          <AssignmentOptions
            options={options}
            searchText={searchText}
            selectedDriverId={selectedOption?.driverId}
            onSelect={selectDriver}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
