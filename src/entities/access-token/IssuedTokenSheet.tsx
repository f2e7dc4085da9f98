import KeyRound from 'lucide-react-native/icons/key-round';
import ShareIcon from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Share} from 'react-native';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/buttons/Button';
import {Notice} from '@/shared/ui/feedback/Notice';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {Columns} from '@/shared/ui/layout/Columns';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import {QrCode} from './QrCode';
import {SelectableValue} from './SelectableValue';

interface IssuedTokenSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** Says where the token is to be entered. */
  instructions: string;
  token: string;
  /** Shown and shared with the token. */
  serverUrl?: string;
  qrCodeText?: string;
}

/** Shows a token that the server returns only once. */
export function IssuedTokenSheet({
  instructions,
  token,
  serverUrl,
  qrCodeText,
  ...sheetProps
}: IssuedTokenSheetProps): ReactElement {
  const {t} = useTranslation(['vehicles', 'common']);

  function shareToken(): void {
    const message = serverUrl ? t('token.shareMessage', {serverUrl, token}) : token;
    Share.share({message}).catch(() => showToast(t('token.cannotShare'), {isError: true}));
  }

  return (
    <Sheet
      {...sheetProps}
      icon={KeyRound}
      footer={
        <Columns>
          <Button
            variant="secondary"
            icon={ShareIcon}
            label={t('common:actions.share')}
            onPress={shareToken}
          />
          <Button label={t('common:actions.done')} onPress={sheetProps.onClose} />
        </Columns>
      }>
      <AppText color="textSecondary">{instructions}</AppText>
      {qrCodeText ? <QrCode text={qrCodeText} label={t('token.qrCode')} /> : null}
      {serverUrl ? <SelectableValue label={t('token.serverUrl')} value={serverUrl} /> : null}
      <SelectableValue label={t('token.key')} value={token} />
      <Notice tone="warning" message={t('token.shownOnce')} />
    </Sheet>
  );
}
