import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {RetryNotice} from '@/shared/ui/feedback/RetryNotice';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {toDraftRateTerms, type RateCardFormValues} from '../model/rateCardFormValues';
import {useRateExamples} from '../model/useRateExamples';
import {RateExampleRow} from './RateExampleRow';

export function RateExamplesCard({control}: {control: Control<RateCardFormValues>}): ReactElement {
  const {t} = useTranslation('rateCards');
  const terms = useWatch({control, compute: toDraftRateTerms});
  const query = useRateExamples(terms);

  return (
    <Card style={styles.card}>
      <CardHeader title={t('examples.title')} />
      <RetryNotice query={query} />
      {query.isLoading && (
        <Skeleton>
          <SkeletonBlock height={176} radius={14} />
        </Skeleton>
      )}
      {query.data && (
        <DividedRows>
          {query.data.examples.map(example => (
            <RateExampleRow key={example.distanceKm} example={example} terms={query.data.terms} />
          ))}
        </DividedRows>
      )}
      <AppText variant="caption" color="textSecondary">
        {t(terms ? 'examples.footnote' : 'examples.incomplete')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6},
});
