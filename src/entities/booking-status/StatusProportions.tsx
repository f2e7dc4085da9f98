import type {ReactElement} from 'react';
import type {StatusCounts} from '@/shared/api/generated/api.schemas';
import {useColors} from '@/shared/theme/useTheme';
import {SegmentedBar} from '@/shared/ui/charts/SegmentedBar';
import {useStatusSeries} from './useStatusSeries';

interface StatusProportionsProps {
  statusCounts: StatusCounts;
  isOnHeader?: boolean;
}

export function StatusProportions({
  statusCounts,
  isOnHeader,
}: StatusProportionsProps): ReactElement {
  const colors = useColors();
  const segments = useStatusSeries().map(series => ({...series, value: statusCounts[series.key]}));
  return (
    <SegmentedBar
      segments={segments}
      emptyColor={isOnHeader ? colors.headerTrack : colors.surfaceVariant}
      accessibilityLabel={segments.map(({label, value}) => `${label} ${value}`).join(', ')}
    />
  );
}
