import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/shared/ui/AppText';
import {ProgressBar} from '@/shared/ui/display/ProgressBar';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';

export function PlanProgress({progress}: {progress: number}): ReactElement {
  const {t} = useTranslation('dayPlan', {keyPrefix: 'progress'});
  return (
    <EmptyState icon={WandSparkles} title={t('title')} message={t('message')}>
      <View style={styles.bar}>
        <ProgressBar value={progress} max={1} label={t('title')} />
      </View>
      <AppText variant="label" color="primary">
        {t('percentage', {percentage: Math.round(progress * 100)})}
      </AppText>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  bar: {width: 240, marginTop: 14},
});
