import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriverSummary} from '@/shared/api/generated/api.schemas';
import {formatPhone} from '@/shared/lib/phone';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {DetailRow} from '@/shared/ui/display/DetailRow';

export function DriverDetailsCard({driver}: {driver: DriverSummary}): ReactElement {
  const {t} = useTranslation('drivers');
  return (
    <Card>
      <CardHeader title={t('profile.details')} />
      <DetailRow label={t('fields.phone')} value={formatPhone(driver.phone)} />
      <DetailRow label={t('fields.licenceNo')} value={driver.licenceNo} />
      <DetailRow
        label={t('fields.employmentType')}
        value={t(`employmentTypes.${driver.employmentType}`)}
      />
    </Card>
  );
}
