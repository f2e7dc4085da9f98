import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '@/shared/api/ApiError';
import {getErrorMessage} from '@/shared/api/getErrorMessage';
import {EmptyState} from './EmptyState';

export function LoadFailure({error, onRetry}: {error: unknown; onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const retryAction = {label: t('actions.retry'), icon: RotateCw, onPress: onRetry};

  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('states.deletedTitle')}
        message={t('states.deletedMessage')}
        action={{label: t('states.goBack'), onPress: () => navigation.goBack()}}
      />
    );
  }
  if (hasErrorCode(error, 'offline')) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}
