import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {IconTile} from '@/shared/ui/display/IconTile';

interface PlanDayCardProps {
  unroutedCount: number;
  freeVehicleCount: number;
  onPlan: () => void;
}

export function PlanDayCard({
  unroutedCount,
  freeVehicleCount,
  onPlan,
}: PlanDayCardProps): ReactElement {
  const {t} = useTranslation('routes');
  return (
    <Card variant="list" style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={WandSparkles} />
        <View accessible style={styles.text}>
          <AppText variant="rowTitle">{t('list.unrouted', {count: unroutedCount})}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('list.freeVehicles', {count: freeVehicleCount})}
          </AppText>
        </View>
      </View>
      <Button isCompact label={t('list.planDay')} onPress={onPlan} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen the button wraps onto its own line, and fills it.
  card: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10, marginBottom: 8},
  summary: {flexGrow: 100, flexBasis: 190, flexDirection: 'row', alignItems: 'center', gap: 12},
  button: {flexGrow: 1},
  text: {flex: 1},
});
