import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route, RouteStop} from '@/shared/api/generated/api.schemas';
import {Button} from '@/shared/ui/buttons/Button';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {DateTimeField} from '@/shared/ui/inputs/DateTimeField';
import {FieldFrame} from '@/shared/ui/inputs/FieldFrame';
import {Columns} from '@/shared/ui/layout/Columns';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import {getStopLabel} from '../model/describeStop';
import {useWindowForm} from '../model/useWindowForm';

interface StopWindowSheetProps {
  route: Route;
  stop: RouteStop;
  isVisible: boolean;
  onClose: () => void;
}

export function StopWindowSheet({
  route,
  stop,
  isVisible,
  onClose,
}: StopWindowSheetProps): ReactElement {
  const {t} = useTranslation('routes');
  const form = useWindowForm(route, stop.id, onClose);
  const hint =
    stop.booking && stop.isPrimary
      ? t('window.bookingHint', {ref: stop.booking.ref})
      : t('window.stopHint');
  return (
    <Sheet
      isVisible={isVisible}
      onClose={form.closeForm}
      icon={Clock}
      title={t('window.title')}
      subtitle={getStopLabel(stop)}
      footer={
        <>
          <ErrorNotice error={form.saveError} onReload={form.reloadWindow} />
          <Button label={t('window.save')} isLoading={form.isSaving} onPress={form.saveWindow} />
        </>
      }>
      <FieldFrame isLabelHidden label={t('stop.window')} hint={hint} error={form.windowError}>
        <Columns>
          <DateTimeField
            mode="time"
            label={t('window.start')}
            value={form.values.windowStart}
            onChange={windowStart => form.changeValues({windowStart})}
          />
          <DateTimeField
            mode="time"
            label={t('window.end')}
            value={form.values.windowEnd}
            onChange={windowEnd => form.changeValues({windowEnd})}
          />
        </Columns>
      </FieldFrame>
    </Sheet>
  );
}
