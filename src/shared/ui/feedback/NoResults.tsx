import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

export function NoResults({onClear}: {onClear: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage')}
      action={{label: t('actions.clearFilters'), variant: 'secondary', onPress: onClear}}
    />
  );
}
