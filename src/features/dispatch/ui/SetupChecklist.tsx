import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DispatchSummary} from '@/shared/api/generated/api.schemas';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {ProgressBar} from '@/shared/ui/display/ProgressBar';
import {useSetupSteps} from '../model/useSetupSteps';

export function SetupChecklist({
  summary,
  hasDepot,
}: {
  summary: DispatchSummary;
  hasDepot: boolean;
}): ReactElement {
  const {t} = useTranslation('dispatch', {keyPrefix: 'setup'});
  const navigation = useAppNavigation();
  const steps = useSetupSteps(summary, hasDepot);
  const doneCount = steps.filter(step => step.isDone).length;
  const progress = t('progress', {doneCount, stepCount: steps.length});
  return (
    <Card style={styles.card}>
      <CardHeader
        title={t('title')}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {progress}
          </AppText>
        }
      />
      <ProgressBar value={doneCount} max={steps.length} label={progress} />
      <DividedRows>
        {steps.map(({name, icon, screen, isDone}) => (
          <ListRow
            key={name}
            icon={isDone ? Check : icon}
            iconTone={isDone ? 'success' : 'primary'}
            title={t(`${name}.title`)}
            subtitle={isDone ? t('done') : t(`${name}.description`)}
            onPress={isDone ? undefined : () => navigation.navigate(screen)}
          />
        ))}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, paddingBottom: 6},
});
