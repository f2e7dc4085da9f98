import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '@/shared/api/ApiError';
import {getErrorMessage} from '@/shared/api/getErrorMessage';
import {Notice} from './Notice';

interface ErrorNoticeProps {
  /** A mutation's error. Nothing is shown for null. */
  error: unknown;
  /** Offered as Reload on an edit conflict. */
  onReload?: () => void;
}

export function ErrorNotice({error, onReload}: ErrorNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  if (!error) {
    return null;
  }
  const canReload = onReload && hasErrorCode(error, 'stale_update');
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      action={canReload ? {label: t('actions.reload'), onPress: onReload} : undefined}
    />
  );
}
