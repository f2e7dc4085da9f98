import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Customer} from '@/shared/api/generated/api.schemas';
import {openDialer} from '@/shared/lib/openDialer';
import {formatPhone} from '@/shared/lib/phone';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/buttons/Button';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Card} from '@/shared/ui/display/Card';
import {DetailRow} from '@/shared/ui/display/DetailRow';
import {Pill} from '@/shared/ui/display/Pill';
import {Columns} from '@/shared/ui/layout/Columns';
import {CustomerRateCard} from './CustomerRateCard';

export function CustomerSummaryCard({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation('customers');
  const navigation = useAppNavigation();
  const {id, name, phone, email, isBusiness} = customer;
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={name} size={64} />
        <View style={styles.heading}>
          <AppText role="heading" variant="screenTitle" style={styles.name}>
            {name}
          </AppText>
          <Pill
            tone={isBusiness ? 'primary' : 'neutral'}
            label={t(isBusiness ? 'clientType.business' : 'clientType.individual')}
          />
        </View>
      </View>
      <DetailRow label={t('profile.phone')} value={formatPhone(phone)} />
      {email ? <DetailRow label={t('profile.email')} value={email} /> : null}
      <CustomerRateCard customer={customer} />
      <Columns>
        <Button
          isCompact
          variant="secondary"
          icon={Phone}
          label={t('profile.call')}
          onPress={() => openDialer(phone)}
        />
        <Button
          isCompact
          variant="secondary"
          icon={MessageCircle}
          label={t('profile.message')}
          onPress={() =>
            navigation.navigate('Thread', {participantType: 'customer', participantId: id})
          }
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: 4},
  heading: {flex: 1, alignItems: 'flex-start', gap: 6},
  name: {alignSelf: 'stretch'},
});
