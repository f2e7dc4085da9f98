import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriverSummary} from '@/shared/api/generated/api.schemas';
import {Pill} from '@/shared/ui/display/Pill';

export function PresencePill({driver}: {driver: DriverSummary}): ReactElement {
  const {t} = useTranslation(['common', 'drivers']);
  if (!driver.active) {
    return <Pill tone="danger" label={t('drivers:profile.removed')} />;
  }
  return driver.online ? (
    <Pill tone="success" label={t('online')} />
  ) : (
    <Pill tone="neutral" label={t('offline')} />
  );
}
