import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RouteStop} from '@/shared/api/generated/api.schemas';
import {AppText} from '@/shared/ui/AppText';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {ExcludedStopsNotice} from './ExcludedStopsNotice';
import {SmsBubble} from './SmsBubble';
import type {SmsPreviewState} from './useSmsPreview';

interface SmsPreviewSectionProps extends SmsPreviewState {
  stops: RouteStop[];
}

export function SmsPreviewSection({
  previews,
  deliverableMessages,
  isEmpty,
  error,
  stops,
}: SmsPreviewSectionProps): ReactElement {
  const {t} = useTranslation('sms');
  const isLoading = !previews && !isEmpty && !error;
  return (
    <View style={styles.section}>
      <SectionLabel label={t('preview')} />
      {isLoading && (
        <Skeleton>
          <SkeletonBlock height={124} radius={18} />
        </Skeleton>
      )}
      {!previews && !isLoading && <AppText color="textSecondary">{t('previewEmpty')}</AppText>}
      <SmsBubble messages={deliverableMessages} />
      {previews && <ExcludedStopsNotice previews={previews} stops={stops} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 8},
});
