import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/shared/ui/layout/Screen';

export function RoutesScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen leading="menu" title={t('navigation.Routes')}>
      {null}
    </Screen>
  );
}
