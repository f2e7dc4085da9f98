import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '@/shared/lib/useToday';
import {Card} from '@/shared/ui/display/Card';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {Screen} from '@/shared/ui/layout/Screen';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {getMonth} from '../model/monthGrid';
import {useCalendarMonth} from '../model/useCalendarMonth';
import {DAY_CELL_HEIGHT, DayCell} from './DayCell';
import {MonthGrid} from './MonthGrid';
import {MonthHeader} from './MonthHeader';
import {TodayCard} from './TodayCard';

export function CalendarScreen(): ReactElement {
  const {t} = useTranslation('calendar');
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const monthQuery = useCalendarMonth(month);
  const todayCounts = monthQuery.data?.find(day => day.date === today);

  const skeleton = (
    <Skeleton>
      <MonthGrid
        month={month}
        renderDay={() => <SkeletonBlock height={DAY_CELL_HEIGHT} radius={12} />}
      />
    </Skeleton>
  );

  return (
    <Screen title={t('title')} dataUpdatedAt={monthQuery.dataUpdatedAt}>
      <ScrollContent onRefresh={monthQuery.refetch}>
        <Card>
          <MonthHeader month={month} days={monthQuery.data} onChange={setMonth} />
          <QueryView query={monthQuery} skeleton={skeleton}>
            {days => (
              <MonthGrid
                month={month}
                renderDay={date => (
                  <DayCell
                    date={date}
                    bookingCount={days.find(day => day.date === date)?.bookingCount ?? 0}
                    maxBookingCount={Math.max(...days.map(day => day.bookingCount))}
                    isToday={date === today}
                  />
                )}
              />
            )}
          </QueryView>
        </Card>
        {todayCounts && <TodayCard day={todayCounts} />}
      </ScrollContent>
    </Screen>
  );
}
