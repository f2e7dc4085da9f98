import type {LucideIcon} from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unplug from 'lucide-react-native/icons/unplug';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {ListRow} from '@/shared/ui/display/ListRow';
import {MenuSheet} from '@/shared/ui/sheets/MenuSheet';
import {IssuedTokenSheet} from './IssuedTokenSheet';
import {useAccessToken, type TokenSubjectType} from './useAccessToken';

interface AccessTokenRowProps {
  subjectType: TokenSubjectType;
  subjectId: string;
  icon: LucideIcon;
  serverUrl: string;
  getQrCodeText?: (token: string) => string;
}

/** Lets an administrator issue, replace or revoke the token of a tracker or driver. */
export function AccessTokenRow({
  subjectType,
  subjectId,
  icon,
  serverUrl,
  getQrCodeText,
}: AccessTokenRowProps): ReactElement {
  const {t} = useTranslation('vehicles');
  const menu = useDisclosure();
  const {isIssued, token, isSaving, tokenSheet, issueToken, revokeToken} = useAccessToken(
    subjectType,
    subjectId,
  );
  const title = t(`token.${subjectType}.title`);
  const status = isIssued ? t('token.issued') : t('token.notIssued');

  return (
    <>
      <ListRow
        icon={icon}
        iconTone={isIssued === false ? 'warning' : 'primary'}
        title={title}
        subtitle={isIssued === undefined ? undefined : status}
        disabled={isSaving}
        onPress={isIssued === false ? issueToken : menu.open}
      />
      <MenuSheet
        isVisible={menu.isOpen}
        onClose={menu.close}
        icon={icon}
        title={title}
        actions={[
          {
            icon: KeyRound,
            label: t('token.replace'),
            description: t('token.replaceDescription'),
            onPress: issueToken,
          },
          {
            icon: Unplug,
            label: t('token.revoke'),
            description: t(`token.${subjectType}.revokeDescription`),
            isDestructive: true,
            onPress: revokeToken,
          },
        ]}
      />
      <IssuedTokenSheet
        isVisible={tokenSheet.isOpen}
        onClose={tokenSheet.close}
        title={t(`token.${subjectType}.sheetTitle`)}
        instructions={t(`token.${subjectType}.instructions`)}
        token={token}
        serverUrl={serverUrl}
        qrCodeText={getQrCodeText?.(token)}
      />
    </>
  );
}
