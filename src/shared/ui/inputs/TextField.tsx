import type {LucideIcon} from 'lucide-react-native';
import {useContext, useState, type ReactElement, type ReactNode} from 'react';
import {TextInput, View} from 'react-native';
import {MAX_FONT_SCALE, textVariants} from '@/shared/theme/typography';
import {createThemedStyles, useActiveColorScheme, useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {IsInSheetContext} from '../sheets/IsInSheetContext';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {SheetTextInput, type InputProps} from './SheetTextInput';
import {useFieldStyles} from './useFieldStyles';

export interface TextFieldProps extends FieldFrameProps, Omit<InputProps, 'style'> {
  icon?: LucideIcon;
  /** A unit before the text, such as $. */
  prefix?: string;
  /** A unit after the text, such as kg. */
  suffix?: string;
  /** An IconButton at the right. */
  trailing?: ReactNode;
  isCompact?: boolean;
  /** Marks the box when the error is shown elsewhere. */
  isInvalid?: boolean;
  /** Marks the box for `error`, and leaves its text to the parent. */
  isErrorHidden?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon: Icon,
  prefix,
  suffix,
  trailing,
  isCompact,
  isInvalid = Boolean(error),
  isErrorHidden,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={isErrorHidden ? undefined : error}
      style={style}>
      <View
        style={[
          fieldStyles.box,
          isCompact && fieldStyles.compact,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
          isInvalid && isFocused && fieldStyles.focusedInvalid,
        ]}>
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        {prefix ? <AppText color="textSecondary">{prefix}</AppText> : null}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // A blur before the next field is focused would close and reopen the keyboard.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? <AppText color="textSecondary">{suffix}</AppText> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.textPrimary,
  },
  multiline: {minHeight: 96, paddingVertical: 14, textAlignVertical: 'top'},
  trailing: {marginRight: -10, marginVertical: -1},
}));
