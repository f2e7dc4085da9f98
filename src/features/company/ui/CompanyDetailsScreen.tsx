import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/useCompany';
import {LoadingScreen} from '@/shared/ui/layout/LoadingScreen';
import {CompanyForm} from './CompanyForm';

export function CompanyDetailsScreen(): ReactElement {
  const {t} = useTranslation('company');
  const query = useCompany();
  if (!query.data) {
    return <LoadingScreen title={t('details.title')} query={query} />;
  }
  return <CompanyForm company={query.data} />;
}
