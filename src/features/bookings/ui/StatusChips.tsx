import {useEffect, useRef, useState, type ComponentRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sumStatusCounts} from '@/entities/booking/bookingStatus';
import {BookingStatus, type StatusCounts} from '@/shared/api/generated/api.schemas';
import {Chip} from '@/shared/ui/inputs/Chip';
import {ScrollRow} from '@/shared/ui/layout/ScrollRow';

/** Leaves the chip before the selected one in view. */
const SCROLL_MARGIN = 140;

interface StatusChipsProps {
  counts: StatusCounts | undefined;
  selectedStatuses: BookingStatus[];
  onChange: (statuses: BookingStatus[]) => void;
}

export function StatusChips({counts, selectedStatuses, onChange}: StatusChipsProps): ReactElement {
  const {t} = useTranslation(['bookings', 'bookingTerms']);
  const scrollRow = useRef<ComponentRef<typeof ScrollRow>>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<BookingStatus, number>>>({});
  const selectedOffset = selectedStatuses[0] && chipOffsets[selectedStatuses[0]];

  useEffect(() => {
    scrollRow.current?.scrollTo({x: Math.max(0, (selectedOffset ?? 0) - SCROLL_MARGIN)});
  }, [selectedOffset]);

  return (
    <ScrollRow ref={scrollRow}>
      <Chip
        label={t('list.all')}
        count={counts && sumStatusCounts(counts)}
        isSelected={selectedStatuses.length === 0}
        onPress={() => onChange([])}
      />
      {Object.values(BookingStatus).map(status => (
        <View
          key={status}
          onLayout={({nativeEvent: {layout}}) =>
            setChipOffsets(offsets => ({...offsets, [status]: layout.x}))
          }>
          <Chip
            label={t(`bookingTerms:status.${status}`)}
            count={counts?.[status]}
            isSelected={selectedStatuses.includes(status)}
            onPress={() => onChange([status])}
          />
        </View>
      ))}
    </ScrollRow>
  );
}
