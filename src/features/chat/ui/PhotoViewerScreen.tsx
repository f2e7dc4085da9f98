import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {useServices} from '@/shared/services/useServices';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {showErrorToast} from '@/shared/ui/feedback/toastStore';
import {Screen} from '@/shared/ui/layout/Screen';
import {ZoomableImage} from './ZoomableImage';

export function PhotoViewerScreen({route}: ScreenProps<'PhotoViewer'>): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const {fileSharing} = useServices();
  const {title, subtitle, file} = route.params;
  return (
    <Screen
      leading="close"
      title={title}
      subtitle={subtitle}
      actions={
        <IconButton
          icon={Share}
          label={t('common:actions.share')}
          onPress={() => void fileSharing.shareFile(file).catch(showErrorToast)}
        />
      }>
      <ZoomableImage uri={file.uri} label={t('photo')} />
    </Screen>
  );
}
