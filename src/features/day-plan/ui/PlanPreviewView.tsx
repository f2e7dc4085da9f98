import Truck from 'lucide-react-native/icons/truck';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DayPlanPreview} from '@/shared/api/generated/api.schemas';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {Button} from '@/shared/ui/buttons/Button';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {Screen} from '@/shared/ui/layout/Screen';
import {CreateRoutesAction} from './CreateRoutesAction';
import {PlanFigures} from './PlanFigures';
import {PANEL_RADIUS, PlanMap} from './PlanMap';
import {PlanRouteList} from './PlanRouteList';
import {UnplannedNotice} from './UnplannedNotice';

interface PlanPreviewViewProps {
  planId: string;
  preview: DayPlanPreview;
  onDiscard: () => void;
  onRestart: () => void;
}

export function PlanPreviewView({
  planId,
  preview,
  onDiscard,
  onRestart,
}: PlanPreviewViewProps): ReactElement {
  const {t} = useTranslation('dayPlan');
  const styles = useStyles();
  const {routes, unplanned} = preview;
  return (
    <Screen
      leading="close"
      title={t('title')}
      subtitle={t('preview.subtitle')}
      actions={
        routes.length > 0 && (
          <IconButton icon={Truck} label={t('preview.changeVehicles')} onPress={onDiscard} />
        )
      }
      footer={
        <>
          {unplanned.length > 0 && <UnplannedNotice bookings={unplanned} />}
          {routes.length > 0 ? (
            <CreateRoutesAction planId={planId} routeCount={routes.length} onRestart={onRestart} />
          ) : (
            <Button label={t('preview.changeVehicles')} onPress={onDiscard} />
          )}
        </>
      }>
      <PlanMap preview={preview} />
      <View style={styles.panel}>
        <PlanFigures preview={preview} />
        <PlanRouteList routes={routes} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    maxHeight: '52%',
    gap: 10,
    marginTop: -PANEL_RADIUS,
    paddingTop: 22,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.cardBackground,
    boxShadow: colors.floatingShadow,
  },
}));
