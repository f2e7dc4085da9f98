import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {enqueueMessage} from '@/entities/outbox/outboxActions';
import {MediaPickerError, type MediaSource} from '@/shared/services/MediaPicker';
import {useServices} from '@/shared/services/useServices';
import {EMPTY_DRAFT, getDraft, hasContent, updateDraft, useDraft, type Draft} from './draftStore';

const MAX_TEXT_LENGTH = 4000;
const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

interface Composer {
  draft: Draft;
  errorMessage: string | null;
  canSend: boolean;
  isPreparingFile: boolean;
  changeDraft: (changes: Partial<Draft>) => void;
  pickFile: (source: MediaSource) => Promise<void>;
  sendDraft: () => Promise<void>;
}

export function useComposer(conversationId: string): Composer {
  const {t} = useTranslation('chat');
  const services = useServices();
  const draft = useDraft(conversationId);
  const [fileErrorMessage, setFileErrorMessage] = useState<string | null>(null);
  const [isPreparingFile, setIsPreparingFile] = useState(false);
  const {length} = draft.text.trim();
  const isTooLong = length > MAX_TEXT_LENGTH;

  function changeDraft(changes: Partial<Draft>): void {
    setFileErrorMessage(null);
    updateDraft(conversationId, changes);
  }

  async function pickFile(source: MediaSource): Promise<void> {
    setIsPreparingFile(true);
    try {
      const file = await services.mediaPicker.pickFile(source, MAX_ATTACHMENT_BYTES);
      if (file) {
        changeDraft({file});
      }
    } catch (error) {
      setFileErrorMessage(
        t(`pickerErrors.${error instanceof MediaPickerError ? error.code : 'unreadable'}`),
      );
    }
    setIsPreparingFile(false);
  }

  async function sendDraft(): Promise<void> {
    // Read from the store and cleared at once, so that a double tap sends one message.
    const sentDraft = getDraft(conversationId);
    if (!hasContent(sentDraft)) {
      return;
    }
    changeDraft(EMPTY_DRAFT);
    setIsPreparingFile(sentDraft.file !== null);
    try {
      await enqueueMessage(services, conversationId, sentDraft);
    } catch {
      changeDraft({...sentDraft, text: sentDraft.text + getDraft(conversationId).text});
      setFileErrorMessage(t('composer.copyFailed'));
    }
    setIsPreparingFile(false);
  }

  return {
    draft,
    errorMessage: isTooLong
      ? t('composer.tooLong', {length, maxLength: MAX_TEXT_LENGTH})
      : fileErrorMessage,
    canSend: hasContent(draft) && !isTooLong && !isPreparingFile,
    isPreparingFile,
    changeDraft,
    pickFile,
    sendDraft,
  };
}
