import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../AppText';
import {Button} from '../buttons/Button';
import {Columns} from '../layout/Columns';
import {answerConfirmation, useConfirmationStore} from './confirmationStore';
import {Sheet} from './Sheet';

export function ConfirmationHost(): ReactElement | null {
  const {t} = useTranslation();
  const {confirmation, resolve} = useConfirmationStore();
  if (!confirmation) {
    return null;
  }
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    isDestructive,
  } = confirmation;
  return (
    <Sheet
      isVisible={resolve !== null}
      onClose={() => answerConfirmation(false)}
      title={title}
      icon={isDestructive ? TriangleAlert : CircleQuestionMark}
      iconTone={isDestructive ? 'danger' : 'primary'}
      footer={
        <Columns>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={() => answerConfirmation(false)}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
        </Columns>
      }>
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
