import {useState, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View, type TextInputInstance} from 'react-native';
import type {Address} from '@/shared/api/generated/api.schemas';
import type {FieldFrameProps} from '@/shared/ui/inputs/FieldFrame';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {AddressSuggestionList} from './AddressSuggestionList';
import {formatShortAddress} from './formatAddress';
import {SelectedAddress} from './SelectedAddress';

interface AddressFieldProps extends FieldFrameProps {
  /** Null until a suggestion is chosen. */
  value: Address | null;
  onChange: (address: Address | null) => void;
  /** With `onSearchTextChange`, lets a form keep the typed text while the field is unmounted. */
  initialSearchText?: string;
  onSearchTextChange?: (text: string) => void;
  /** Offers this customer's recent addresses first. */
  customerId?: string;
  ref?: Ref<TextInputInstance>;
}

/** An address search with its suggestions below it. */
export function AddressField({
  value,
  onChange,
  initialSearchText = '',
  onSearchTextChange,
  customerId,
  ref,
  ...frameProps
}: AddressFieldProps): ReactElement {
  const {t} = useTranslation('bookingForm');
  const [text, setText] = useState(initialSearchText);
  const [shouldFocus, setShouldFocus] = useState(false);

  function changeText(newText: string): void {
    setText(newText);
    onSearchTextChange?.(newText);
  }

  function restartSearch(initialText: string): void {
    changeText(initialText);
    setShouldFocus(true);
    onChange(null);
  }

  function selectAddress(address: Address): void {
    Keyboard.dismiss();
    changeText('');
    onChange(address);
  }

  if (value) {
    return (
      <SelectedAddress
        {...frameProps}
        address={value}
        onEdit={() => restartSearch(formatShortAddress(value))}
        onClear={() => restartSearch('')}
      />
    );
  }
  return (
    <View style={styles.search}>
      <SearchField
        isLabelHidden={false}
        {...frameProps}
        ref={ref}
        isCompact={false}
        autoFocus={shouldFocus}
        autoComplete="off"
        placeholder={t('address.placeholder')}
        value={text}
        onChangeText={changeText}
      />
      <AddressSuggestionList text={text} customerId={customerId} onSelect={selectAddress} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: {gap: 8},
});
