import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {useFieldStyles} from './useFieldStyles';

interface SelectFieldProps extends FieldFrameProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  /** Shows the label inside the box, and no chevron, for a narrow field. */
  isLabelInline?: boolean;
  onPress: () => void;
}

/** A field that opens a sheet or picker. */
export function SelectField({
  value,
  placeholder = '',
  icon: Icon,
  isLabelInline,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const {label, error} = frameProps;
  const text = value || placeholder;
  return (
    <FieldFrame isLabelHidden={isLabelInline} {...frameProps}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}>
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        {isLabelInline && (
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        )}
        <AppText
          variant="input"
          color={value ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
          style={styles.value}>
          {text}
        </AppText>
        {!isLabelInline && <ChevronRight size={20} color={colors.textSecondary} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1, minWidth: 0, paddingVertical: 6},
});
