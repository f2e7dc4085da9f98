import CircleX from 'lucide-react-native/icons/circle-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Address} from '@/shared/api/generated/api.schemas';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {FieldFrame, type FieldFrameProps} from '@/shared/ui/inputs/FieldFrame';
import {useFieldStyles} from '@/shared/ui/inputs/useFieldStyles';
import {Touchable} from '@/shared/ui/Touchable';
import {splitAddress} from './formatAddress';

interface SelectedAddressProps extends FieldFrameProps {
  address: Address;
  onEdit: () => void;
  onClear: () => void;
}

export function SelectedAddress({
  address,
  onEdit,
  onClear,
  ...frameProps
}: SelectedAddressProps): ReactElement {
  const {t} = useTranslation('bookingForm');
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const {label, hint, error} = frameProps;
  const {street, locality} = splitAddress(address);
  return (
    <FieldFrame {...frameProps} hint={address.isApproximate ? t('address.approximateHint') : hint}>
      <View style={[fieldStyles.box, styles.box, Boolean(error) && fieldStyles.invalid]}>
        <Touchable
          aria-label={`${label}, ${address.text}`}
          accessibilityHint={t('address.change')}
          onPress={onEdit}
          style={styles.address}>
          <MapPin size={20} color={colors.primary} />
          <View style={styles.text}>
            <AppText variant="rowTitle">{street}</AppText>
            <AppText variant="caption" color="textSecondary">
              {locality}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          variant="plain"
          icon={CircleX}
          label={t('address.clear', {label: label.toLowerCase()})}
          onPress={onClear}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {gap: 0, paddingRight: 4},
  address: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10},
  text: {flex: 1},
});
