import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ErrorCode} from '@/shared/api/ApiError';
import {getErrorCodeMessage} from '@/shared/api/getErrorMessage';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';

export function PlanFailure({
  errorCode,
  onRetry,
}: {
  errorCode: string;
  onRetry: () => void;
}): ReactElement {
  const {t} = useTranslation(['dayPlan', 'common']);
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('progress.failedTitle')}
      message={getErrorCodeMessage(errorCode as ErrorCode)}
      action={{label: t('common:actions.retry'), onPress: onRetry}}
    />
  );
}
