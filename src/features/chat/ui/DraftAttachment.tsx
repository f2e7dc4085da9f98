import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isPhoto} from '@/entities/message/messageRules';
import type {PickedFile} from '@/shared/services/MediaPicker';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {useBubbleColors} from '../model/useBubbleColors';
import {FileSummary} from './FileSummary';

interface DraftAttachmentProps {
  file: PickedFile;
  onRemove: () => void;
}

export function DraftAttachment({file, onRemove}: DraftAttachmentProps): ReactElement {
  const {t} = useTranslation('chat');
  const colors = useBubbleColors('pending');
  const hasPhoto = isPhoto(file.mimeType);
  return (
    <View style={[styles.card, {backgroundColor: colors.fill}]}>
      <FileSummary
        name={hasPhoto ? t('photo') : file.name}
        byteCount={file.byteCount}
        colors={colors}
        thumbnailUri={hasPhoto ? file.uri : undefined}
      />
      <IconButton
        variant="plain"
        icon={X}
        label={t('composer.removeAttachment')}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 6,
    paddingLeft: 8,
    borderRadius: 16,
  },
});
