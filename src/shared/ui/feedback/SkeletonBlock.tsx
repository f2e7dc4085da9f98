import type {ReactElement} from 'react';
import {View, type DimensionValue} from 'react-native';
import {useColors} from '@/shared/theme/useTheme';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  isOnHeader?: boolean;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = 8,
  isOnHeader,
}: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isOnHeader ? colors.headerSurface : colors.surfaceVariant;
  return <View style={{width, height, borderRadius: radius, backgroundColor}} />;
}
