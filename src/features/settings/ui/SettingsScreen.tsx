import {useMutation} from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NotificationSwitchRow} from '@/entities/notification/NotificationSwitchRow';
import {useSignOut} from '@/entities/session/useSignOut';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';
import {Screen} from '@/shared/ui/layout/Screen';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {AboutCard} from './AboutCard';
import {AccountCard} from './AccountCard';
import {SecurityCard} from './SecurityCard';
import {ThemeCard} from './ThemeCard';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const signOutMutation = useMutation({mutationFn: useSignOut()});
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <AccountCard />
        <SectionLabel isAboveCard label={t('security')} />
        <SecurityCard />
        <SectionLabel isAboveCard label={t('alerts')} />
        <Card variant="rows">
          <NotificationSwitchRow />
        </Card>
        <SectionLabel isAboveCard label={t('appearance')} />
        <ThemeCard />
        <Button
          variant="dangerSecondary"
          icon={LogOut}
          label={t('signOut')}
          isLoading={signOutMutation.isPending}
          onPress={signOutMutation.mutate}
        />
        <SectionLabel isAboveCard label={t('about')} />
        <AboutCard />
      </ScrollContent>
    </Screen>
  );
}
