import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {Touchable, type TouchableProps} from '../Touchable';
import {IconTile} from './IconTile';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** In place of `icon`, such as an Avatar. */
  leading?: ReactNode;
  /** A row with `onPress` defaults to a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={styles.row}>
      {content}
      {trailing === undefined && <ChevronRight size={20} color={colors.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10},
  text: {flex: 1},
});
