import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '@/shared/lib/formatDate';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {TabScreenProps} from '@/shared/navigation/paramLists';
import {useServices} from '@/shared/services/useServices';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {WeekStrip} from '@/shared/ui/inputs/WeekStrip';
import {useDayBookings} from '../model/useDayBookings';
import {DayContent} from './DayContent';
import {FilterSheet} from './FilterSheet';
import {SelectableScreen} from './SelectableScreen';

export function BookingsScreen(props: TabScreenProps<'Bookings'>): ReactElement {
  const {t} = useTranslation(['bookings', 'common']);
  const {DateTimePicker} = useServices();
  const day = useDayBookings(props);
  const filterSheet = useDisclosure();
  const datePicker = useDisclosure();

  return (
    <SelectableScreen
      query={day.query}
      selectionStore={day.selectionStore}
      leading="menu"
      title={t('common:navigation.Bookings')}
      subtitle={formatDate(day.date, 'monthYear')}
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('list.search')}
            onPress={() => props.navigation.navigate('BookingSearch')}
          />
          <IconButton
            icon={SlidersHorizontal}
            label={t('filters.title')}
            hasIndicator={day.hasFilters}
            onPress={filterSheet.open}
          />
          <IconButton
            icon={CalendarDays}
            label={t('common:actions.pickDate')}
            onPress={datePicker.open}
          />
        </>
      }
      headerContent={<WeekStrip date={day.date} onChange={day.selectDate} />}>
      <DayContent day={day} />
      <FilterSheet isVisible={filterSheet.isOpen} onClose={filterSheet.close} day={day} />
      <DateTimePicker
        isVisible={datePicker.isOpen}
        mode="date"
        title={t('common:actions.pickDate')}
        value={day.date}
        onConfirm={day.selectDate}
        onClose={datePicker.close}
      />
    </SelectableScreen>
  );
}
