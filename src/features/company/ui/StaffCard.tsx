import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StaffUser} from '@/shared/api/generated/api.schemas';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {AppText} from '@/shared/ui/AppText';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Card} from '@/shared/ui/display/Card';
import {Pill} from '@/shared/ui/display/Pill';

export function StaffCard({user, onPress}: {user: StaffUser; onPress: () => void}): ReactElement {
  const {t} = useTranslation(['company', 'common']);
  const isOwnAccount = useCurrentUser().id === user.id;
  const roleTone = user.role === 'admin' ? 'primary' : 'neutral';
  return (
    <Card variant="list" onPress={onPress} style={styles.card}>
      <Avatar name={user.name} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.text}>
            {isOwnAccount ? t('staff.ownName', {name: user.name}) : user.name}
          </AppText>
          {user.active ? (
            <Pill tone={roleTone} label={t(`common:roles.${user.role}`)} />
          ) : (
            <Pill tone="danger" label={t('staff.disabled')} />
          )}
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {user.email}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  text: {flex: 1, minWidth: 0},
});
