import type {ReactElement} from 'react';
import {hasErrorCode} from '@/shared/api/ApiError';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {Notice} from '@/shared/ui/feedback/Notice';
import {getRouteErrorMessage} from './getRouteErrorMessage';

interface RouteErrorNoticeProps {
  error: Error | null;
  onReload?: () => void;
}

/** An ErrorNotice that names the refused booking or stop. */
export function RouteErrorNotice({error, onReload}: RouteErrorNoticeProps): ReactElement {
  return error && !hasErrorCode(error, 'stale_update') ? (
    <Notice tone="danger" message={getRouteErrorMessage(error)} />
  ) : (
    <ErrorNotice error={error} onReload={onReload} />
  );
}
