import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '@/shared/ui/Touchable';
import {useOpenFile} from '../model/attachmentHooks';
import type {RowAttachment} from '../model/threadRows';
import type {BubbleColors} from '../model/useBubbleColors';
import {FileSummary} from './FileSummary';

interface FileAttachmentProps {
  attachment: RowAttachment;
  colors: BubbleColors;
}

export function FileAttachment({attachment, colors}: FileAttachmentProps): ReactElement {
  const {t} = useTranslation('chat');
  const {openFile, isOpening} = useOpenFile(attachment);
  const {name, byteCount, path} = attachment;
  const summary = (
    <FileSummary name={name} byteCount={byteCount} colors={colors} isLoading={isOpening} />
  );
  if (path) {
    return <View style={styles.file}>{summary}</View>;
  }
  return (
    <Touchable
      aria-label={t('attachment.open', {name})}
      disabled={isOpening}
      onPress={openFile}
      style={styles.file}>
      {summary}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  file: {paddingVertical: 2},
});
