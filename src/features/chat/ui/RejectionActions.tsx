import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {dequeueMessage, retryMessage} from '@/entities/outbox/outboxActions';
import type {OutboxEntry, RejectionCode} from '@/entities/outbox/outboxStore';
import {getErrorCodeMessage} from '@/shared/api/getErrorMessage';
import {useServices} from '@/shared/services/useServices';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/buttons/Button';

interface RejectionActionsProps {
  entry: OutboxEntry;
  code: RejectionCode;
}

export function RejectionActions({entry, code}: RejectionActionsProps): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const services = useServices();
  return (
    <>
      <AppText role="alert" variant="caption" tone="danger" style={styles.reason}>
        {code === 'file_missing' ? t('outbox.fileMissing') : getErrorCodeMessage(code)}
      </AppText>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="dangerSecondary"
          icon={Trash}
          label={t('outbox.delete')}
          onPress={() => dequeueMessage(services, entry)}
        />
        <Button
          isCompact
          variant="secondary"
          icon={RotateCw}
          label={t('common:actions.retry')}
          onPress={() => retryMessage(entry)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: {maxWidth: '82%', textAlign: 'right'},
  actions: {flexDirection: 'row', gap: 8, paddingTop: 3},
});
