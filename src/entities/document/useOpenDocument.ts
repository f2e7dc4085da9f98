import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useServices} from '@/shared/services/useServices';
import {showErrorToast} from '@/shared/ui/feedback/toastStore';

interface DocumentSource {
  title: string;
  fileName: string;
  download: () => Promise<Blob>;
}

/** Downloads and saves a file. A PDF opens in the viewer, and any other type in the share sheet. */
export function useOpenDocument(): UseMutationResult<void, Error, DocumentSource> {
  const {fileSharing} = useServices();
  const navigation = useAppNavigation();
  return useMutation({
    async mutationFn({title, fileName, download}) {
      const file = await fileSharing.saveFile(fileName, await download());
      if (file.mimeType === 'application/pdf') {
        navigation.navigate('DocumentViewer', {title, file});
      } else {
        await fileSharing.shareFile(file);
      }
    },
    onError: showErrorToast,
  });
}
