import {useMutation, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {WebsiteKeyStatus} from '@/shared/api/generated/api.schemas';
import {
  getWebsiteKeyStatus,
  issueWebsiteKey,
  revokeWebsiteKey,
} from '@/shared/api/generated/customer-api';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';

interface WebsiteKey {
  query: UseQueryResult<WebsiteKeyStatus>;
  /** Empty until a key is issued on this screen. */
  issuedToken: string;
  isIssuing: boolean;
  isRevoking: boolean;
  issueKey: () => void;
  confirmChange: (change: 'replace' | 'revoke') => Promise<void>;
}

export function useWebsiteKey(onIssued: () => void): WebsiteKey {
  const {t} = useTranslation('chat');
  const query = useQuery({
    queryKey: ['websiteKey'],
    queryFn: ({signal}) => getWebsiteKeyStatus({signal}),
  });
  const issuing = useMutation({
    mutationFn: () => issueWebsiteKey(),
    onSuccess: onIssued,
    onError: showErrorToast,
    onSettled: () => query.refetch(),
  });
  const revocation = useMutation({
    mutationFn: () => revokeWebsiteKey(),
    onSuccess: () => showToast(t('websiteKey.revoked')),
    onError: showErrorToast,
    onSettled: () => query.refetch(),
  });

  async function confirmChange(change: 'replace' | 'revoke'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`websiteKey.${change}Title`),
      message: t(`websiteKey.${change}Message`),
      confirmLabel: t(`websiteKey.${change}`),
      isDestructive: true,
    });
    if (isConfirmed) {
      (change === 'replace' ? issuing : revocation).mutate();
    }
  }

  return {
    query,
    issuedToken: issuing.data?.token ?? '',
    isIssuing: issuing.isPending,
    isRevoking: revocation.isPending,
    issueKey: () => issuing.mutate(),
    confirmChange,
  };
}
