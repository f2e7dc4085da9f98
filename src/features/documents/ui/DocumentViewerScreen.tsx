import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {useServices} from '@/shared/services/useServices';
import {Button} from '@/shared/ui/buttons/Button';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {showErrorToast} from '@/shared/ui/feedback/toastStore';
import {Screen} from '@/shared/ui/layout/Screen';

export function DocumentViewerScreen({route}: ScreenProps<'DocumentViewer'>): ReactElement {
  const {t} = useTranslation();
  const {PdfView, fileSharing} = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const {title, file} = route.params;
  return (
    <Screen
      title={title}
      subtitle={file.name === title ? undefined : file.name}
      footer={
        <Button
          icon={Share}
          label={t('actions.share')}
          onPress={() => void fileSharing.shareFile(file).catch(showErrorToast)}
        />
      }>
      {isUnreadable ? (
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('states.unreadableDocument')}
          message={t('states.unreadableDocumentMessage')}
        />
      ) : (
        <PdfView uri={file.uri} accessibilityLabel={title} onError={() => setIsUnreadable(true)} />
      )}
    </Screen>
  );
}
