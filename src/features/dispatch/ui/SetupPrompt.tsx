import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/useCompany';
import type {DispatchSummary} from '@/shared/api/generated/api.schemas';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {Notice} from '@/shared/ui/feedback/Notice';
import {SetupChecklist} from './SetupChecklist';

/** Shown while the depot or the first driver is missing. */
export function SetupPrompt({summary}: {summary: DispatchSummary}): ReactElement | null {
  const {t} = useTranslation('dispatch');
  const isAdmin = useIsAdmin();
  const {data: company} = useCompany();
  const hasDepot = Boolean(company?.depotAddress);
  if (!company || (hasDepot && summary.driverCount > 0)) {
    return null;
  }
  return isAdmin ? (
    <SetupChecklist summary={summary} hasDepot={hasDepot} />
  ) : (
    <Notice tone="information" message={t('setup.askAdministrator')} />
  );
}
