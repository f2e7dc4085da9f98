import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MediaSource} from '@/shared/services/MediaPicker';
import {MenuSheet} from '@/shared/ui/sheets/MenuSheet';

interface AttachSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (source: MediaSource) => void;
}

export function AttachSheet({onSelect, ...sheetProps}: AttachSheetProps): ReactElement {
  const {t} = useTranslation('chat');
  return (
    <MenuSheet
      {...sheetProps}
      icon={Paperclip}
      title={t('composer.attach')}
      subtitle={t('composer.sizeLimit')}
      actions={[
        {icon: Camera, label: t('composer.camera'), onPress: () => onSelect('camera')},
        {icon: ImageIcon, label: t('composer.library'), onPress: () => onSelect('library')},
        {icon: FileText, label: t('composer.document'), onPress: () => onSelect('document')},
      ]}
    />
  );
}
