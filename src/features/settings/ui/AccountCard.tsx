import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinParts} from '@/shared/lib/text';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Card} from '@/shared/ui/display/Card';
import {ListRow} from '@/shared/ui/display/ListRow';

export function AccountCard(): ReactElement {
  const {t} = useTranslation();
  const user = useCurrentUser();
  return (
    <Card variant="rows">
      <ListRow
        leading={<Avatar name={user.name} size={52} />}
        title={user.name}
        subtitle={joinParts(t(`roles.${user.role}`), user.email)}
      />
    </Card>
  );
}
