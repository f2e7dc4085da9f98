import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IssuedTokenSheet} from '@/entities/access-token/IssuedTokenSheet';
import {toBusinessDate} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useServices} from '@/shared/services/useServices';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {Pill} from '@/shared/ui/display/Pill';
import {RetryNotice} from '@/shared/ui/feedback/RetryNotice';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {Columns} from '@/shared/ui/layout/Columns';
import {useWebsiteKey} from './useWebsiteKey';

/** For administrators only. */
export function WebsiteKeyCard(): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const {apiUrl} = useServices();
  const tokenSheet = useDisclosure();
  const {query, issuedToken, isIssuing, isRevoking, issueKey, confirmChange} = useWebsiteKey(
    tokenSheet.open,
  );
  const issuedAt = query.data?.issuedAt;
  const statusLabel = issuedAt
    ? t('websiteKey.issuedOn', {date: formatDate(toBusinessDate(issuedAt), 'dayMonthYear')})
    : t('websiteKey.notIssued');

  return (
    <Card>
      <CardHeader
        title={t('websiteKey.title')}
        trailing={
          query.data && <Pill label={statusLabel} tone={issuedAt ? 'success' : 'neutral'} />
        }
      />
      <AppText color="textSecondary">{t('websiteKey.description')}</AppText>
      {query.isPending && (
        <Skeleton>
          <SkeletonBlock height={44} radius={12} />
        </Skeleton>
      )}
      {query.isLoadingError && <RetryNotice query={query} />}
      {issuedAt === null && (
        <Button
          isCompact
          variant="secondary"
          icon={KeyRound}
          label={t('websiteKey.issue')}
          isLoading={isIssuing}
          onPress={issueKey}
        />
      )}
      {issuedAt ? (
        <Columns>
          <Button
            isCompact
            variant="secondary"
            label={t('websiteKey.replace')}
            isLoading={isIssuing}
            onPress={() => void confirmChange('replace')}
          />
          <Button
            isCompact
            variant="dangerSecondary"
            label={t('websiteKey.revoke')}
            isLoading={isRevoking}
            onPress={() => void confirmChange('revoke')}
          />
        </Columns>
      ) : null}
      <IssuedTokenSheet
        isVisible={tokenSheet.isOpen}
        onClose={tokenSheet.close}
        title={t('websiteKey.title')}
        instructions={t('websiteKey.instructions')}
        token={issuedToken}
        serverUrl={apiUrl}
      />
    </Card>
  );
}
