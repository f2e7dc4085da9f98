import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Send from 'lucide-react-native/icons/send';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWatch} from 'react-hook-form';
import type {Route} from '@/shared/api/generated/api.schemas';
import {Button} from '@/shared/ui/buttons/Button';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import {SmsComposer} from './SmsComposer';
import {SmsPreviewSection} from './SmsPreviewSection';
import {useSmsForm} from './useSmsForm';
import {useSmsPreview} from './useSmsPreview';

interface SendSmsSheetProps {
  isVisible: boolean;
  route: Route;
  stopIds: string[];
  onClose: () => void;
  /** Called after `onClose`, once the messages are queued. */
  onSent: () => void;
}

export function SendSmsSheet({
  isVisible,
  route,
  stopIds,
  onClose,
  onSent,
}: SendSmsSheetProps): ReactElement {
  const {t} = useTranslation('sms');
  const {form, error, isSending, clearError, submit} = useSmsForm(route, stopIds, () => {
    onClose();
    onSent();
  });
  const body = useWatch({control: form.control, name: 'body'});
  const preview = useSmsPreview(route.id, {stopIds, body}, isVisible);
  const messageCount = preview.deliverableMessages.length;
  const hasNoRecipient = preview.previews !== undefined && messageCount === 0;

  function dismissSheet(): void {
    clearError();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={dismissSheet}
      icon={MessageSquareText}
      title={t('title')}
      subtitle={t('selectedStops', {count: stopIds.length})}
      footer={
        <>
          <ErrorNotice error={preview.error ?? error} />
          <Button
            icon={Send}
            label={messageCount > 0 ? t('sendCount', {count: messageCount}) : t('send')}
            isLoading={isSending}
            isDisabled={hasNoRecipient || !isVisible}
            onPress={submit}
          />
        </>
      }>
      <SmsComposer form={form} />
      <SmsPreviewSection {...preview} stops={route.stops} />
    </Sheet>
  );
}
