import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {dequeueMessage} from '@/entities/outbox/outboxActions';
import {useUploadProgressStore, type OutboxEntry} from '@/entities/outbox/outboxStore';
import {useServices} from '@/shared/services/useServices';
import {AppText} from '@/shared/ui/AppText';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {ProgressBar} from '@/shared/ui/display/ProgressBar';

export function UploadProgress({entry}: {entry: OutboxEntry}): ReactElement | null {
  const {t} = useTranslation(['chat', 'common']);
  const services = useServices();
  const progress = useUploadProgressStore(state => state[entry.clientId]);
  if (!entry.attachment || entry.attachment.isUploaded) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="caption" color="textSecondary">
          {progress === undefined
            ? t('outbox.waitingToUpload')
            : t('outbox.uploadedPercentage', {percentage: Math.round(progress * 100)})}
        </AppText>
        <ProgressBar
          value={progress ?? 0}
          max={1}
          label={t('outbox.uploading', {name: entry.attachment.name})}
        />
      </View>
      <TextButton
        label={t('common:actions.cancel')}
        accessibilityLabel={t('outbox.cancelUpload')}
        onPress={() => dequeueMessage(services, entry)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minWidth: 190, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6},
  progress: {flex: 1, gap: 2},
});
