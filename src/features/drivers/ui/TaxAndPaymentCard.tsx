import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '@/shared/api/ApiError';
import {getErrorMessage} from '@/shared/api/getErrorMessage';
import {useColors} from '@/shared/theme/useTheme';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {DetailRow} from '@/shared/ui/display/DetailRow';
import {Notice} from '@/shared/ui/feedback/Notice';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {formatAbn, formatBsb, formatTfn} from '../model/accountNumbers';
import {useDriver} from '../model/useDriver';

const DETAILS = [
  {name: 'tfn', formatValue: formatTfn},
  {name: 'abn', formatValue: formatAbn},
  {name: 'bankBsb', formatValue: formatBsb},
  {name: 'bankAccount', formatValue: String},
] as const;

export function TaxAndPaymentCard({driverId}: {driverId: string}): ReactElement {
  const {t} = useTranslation(['drivers', 'common']);
  const colors = useColors();
  const {data: driver, error, isPending, refetch} = useDriver(driverId);
  return (
    <Card>
      <CardHeader
        title={t('profile.taxAndPayment')}
        trailing={<Lock size={18} color={colors.textSecondary} />}
      />
      {isPending && (
        <Skeleton>
          <SkeletonBlock height={116} radius={14} />
        </Skeleton>
      )}
      {error && !driver && (
        <Notice
          tone="neutral"
          message={hasErrorCode(error, 'offline') ? t('profile.notStored') : getErrorMessage(error)}
          action={{label: t('common:actions.retry'), onPress: () => void refetch()}}
        />
      )}
      {driver &&
        DETAILS.map(({name, formatValue}) => (
          <DetailRow
            key={name}
            label={t(`fields.${name}`)}
            value={driver[name] ? formatValue(driver[name]) : t('profile.notProvided')}
          />
        ))}
    </Card>
  );
}
