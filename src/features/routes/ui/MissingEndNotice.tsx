import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatShortAddress} from '@/entities/address/formatAddress';
import type {Address, StopKind} from '@/shared/api/generated/api.schemas';
import {Notice} from '@/shared/ui/feedback/Notice';

interface MissingEndNoticeProps {
  /** Of the stop that is on the route. */
  stopKind: StopKind;
  /** Of the end that is missing. */
  address: Address;
  onAdd: () => void;
}

export function MissingEndNotice({stopKind, address, onAdd}: MissingEndNoticeProps): ReactElement {
  const {t} = useTranslation('routes');
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        message={t(`otherEndOf.${stopKind}.missing`, {address: formatShortAddress(address)})}
        action={{label: t('editor.addOtherEnd'), onPress: onAdd}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {paddingLeft: 52, paddingRight: 16, paddingBottom: 10},
});
