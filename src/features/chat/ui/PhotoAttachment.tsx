import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet} from 'react-native';
import {toBusinessDate, toBusinessTime} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {joinParts} from '@/shared/lib/text';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {AppText} from '@/shared/ui/AppText';
import {Touchable} from '@/shared/ui/Touchable';
import {usePhotoUri} from '../model/attachmentHooks';
import type {MessageRow, RowAttachment} from '../model/threadRows';
import type {BubbleColors} from '../model/useBubbleColors';

interface PhotoAttachmentProps {
  attachment: RowAttachment;
  row: MessageRow;
  colors: BubbleColors;
}

export function PhotoAttachment({
  attachment,
  row: {senderName, sentAt},
  colors,
}: PhotoAttachmentProps): ReactElement {
  const {t} = useTranslation('chat');
  const navigation = useAppNavigation();
  const {data: uri, isFetching, refetch} = usePhotoUri(attachment);
  const frameStyle = [styles.frame, {backgroundColor: colors.tile}];

  if (!uri) {
    return (
      <Touchable
        aria-label={t('attachment.reloadPhoto')}
        aria-busy={isFetching}
        onPress={() => void refetch()}
        style={frameStyle}>
        {isFetching ? (
          <ActivityIndicator color={colors.detail} />
        ) : (
          <>
            <ImageOff size={28} color={colors.detail} />
            <AppText variant="caption" style={{color: colors.detail}}>
              {t('attachment.reloadPhoto')}
            </AppText>
          </>
        )}
      </Touchable>
    );
  }

  const openViewer = (): void =>
    navigation.navigate('PhotoViewer', {
      title: senderName ?? t('you'),
      subtitle: sentAt
        ? joinParts(formatDate(toBusinessDate(sentAt), 'short'), toBusinessTime(sentAt))
        : undefined,
      file: {uri, name: attachment.name, mimeType: attachment.mimeType},
    });

  return (
    <Touchable aria-label={t('attachment.openPhoto')} onPress={openViewer} style={frameStyle}>
      <Image source={{uri}} resizeMethod="resize" style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The fixed ratio keeps the row's height from changing when the photo loads.
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    overflow: 'hidden',
    marginHorizontal: -9,
    marginTop: -5,
    marginBottom: 5,
    borderRadius: 14,
  },
});
