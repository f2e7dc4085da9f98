import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  getDriverTokenStatus,
  issueDriverToken,
  revokeDriverToken,
} from '@/shared/api/generated/driver-api';
import {
  getTrackerTokenStatus,
  issueTrackerToken,
  revokeTrackerToken,
} from '@/shared/api/generated/tracking';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';

const TOKEN_REQUESTS = {
  driver: {getStatus: getDriverTokenStatus, issue: issueDriverToken, revoke: revokeDriverToken},
  tracker: {getStatus: getTrackerTokenStatus, issue: issueTrackerToken, revoke: revokeTrackerToken},
};

export type TokenSubjectType = keyof typeof TOKEN_REQUESTS;

interface AccessToken {
  /** Undefined until the server has answered. */
  isIssued: boolean | undefined;
  /** Empty until this hook has issued a token. */
  token: string;
  isSaving: boolean;
  tokenSheet: Disclosure;
  issueToken: () => void;
  revokeToken: () => void;
}

export function useAccessToken(subjectType: TokenSubjectType, subjectId: string): AccessToken {
  const {t} = useTranslation('vehicles');
  const queryClient = useQueryClient();
  const tokenSheet = useDisclosure();
  const requests = TOKEN_REQUESTS[subjectType];
  const queryKey = ['accessToken', subjectType, subjectId];

  const statusQuery = useQuery({
    queryKey,
    queryFn: ({signal}) => requests.getStatus(subjectId, {signal}),
  });
  const issueMutation = useMutation({
    mutationFn: () => requests.issue(subjectId),
    onSuccess() {
      queryClient.setQueryData(queryKey, {isIssued: true});
      tokenSheet.open();
    },
    onError: showErrorToast,
  });
  const revokeMutation = useMutation({
    mutationFn: () => requests.revoke(subjectId),
    onSuccess() {
      queryClient.setQueryData(queryKey, {isIssued: false});
      showToast(t(`token.${subjectType}.revoked`));
    },
    onError: showErrorToast,
  });

  return {
    isIssued: statusQuery.data?.isIssued,
    token: issueMutation.data?.token ?? '',
    isSaving: issueMutation.isPending || revokeMutation.isPending,
    tokenSheet,
    issueToken: () => issueMutation.mutate(),
    revokeToken: () => revokeMutation.mutate(),
  };
}
