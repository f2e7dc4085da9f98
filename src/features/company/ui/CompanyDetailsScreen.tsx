import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/useCompany';
import {LoadFailure} from '@/shared/ui/feedback/LoadFailure';
import {SectionsSkeleton} from '@/shared/ui/feedback/SectionsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import {CompanyForm} from './CompanyForm';

export function CompanyDetailsScreen(): ReactElement {
  const {t} = useTranslation('company');
  const {data: company, error, refetch} = useCompany();
  if (company) {
    return <CompanyForm company={company} />;
  }
  return (
    <Screen title={t('details.title')}>
      {error ? <LoadFailure error={error} onRetry={() => void refetch()} /> : <SectionsSkeleton />}
    </Screen>
  );
}
