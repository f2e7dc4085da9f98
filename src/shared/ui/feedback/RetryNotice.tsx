import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@/shared/api/getErrorMessage';
import {Notice} from './Notice';

interface RetryNoticeProps {
  query: {error: unknown; refetch: () => Promise<unknown>};
}

/** Shows the failure of a query that fills only part of a screen. */
export function RetryNotice({query}: RetryNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  if (!query.error) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{label: t('actions.retry'), onPress: () => void query.refetch()}}
    />
  );
}
