import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RecentAddress} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {Touchable} from '@/shared/ui/Touchable';
import {splitAddress} from './formatAddress';

interface AddressSuggestionRowProps {
  suggestion: RecentAddress;
  typedText: string;
  onPress: () => void;
}

function getCommonPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length++;
  }
  return length;
}

export function AddressSuggestionRow({
  suggestion: {address, useCount},
  typedText,
  onPress,
}: AddressSuggestionRowProps): ReactElement {
  const {t} = useTranslation('bookingForm');
  const colors = useColors();
  const {street, locality} = splitAddress(address);
  const matchLength = getCommonPrefixLength(street.toLowerCase(), typedText.trim().toLowerCase());
  const remarks = joinParts(
    useCount > 0 && t('address.useCount', {count: useCount}),
    address.isApproximate && t('address.approximate'),
  );
  const Icon = useCount > 0 ? History : MapPin;

  return (
    <Touchable aria-label={joinParts(address.text, remarks)} onPress={onPress} style={styles.row}>
      <Icon size={20} color={colors.textSecondary} />
      <View style={styles.text}>
        <AppText variant="rowTitle" weight="regular">
          <AppText variant="rowTitle" weight="bold">
            {street.slice(0, matchLength)}
          </AppText>
          {street.slice(matchLength)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinParts(locality, remarks)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10},
  text: {flex: 1},
});
