import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/shared/ui/layout/Screen';

export function DispatchScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen leading="menu" title={t('navigation.Dispatch')}>
      {null}
    </Screen>
  );
}
