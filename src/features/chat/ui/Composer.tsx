import Paperclip from 'lucide-react-native/icons/paperclip';
import Send from 'lucide-react-native/icons/send';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {MAX_FONT_SCALE, textVariants} from '@/shared/theme/typography';
import {createThemedStyles, useActiveColorScheme, useColors} from '@/shared/theme/useTheme';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {Notice} from '@/shared/ui/feedback/Notice';
import {Touchable} from '@/shared/ui/Touchable';
import {useComposer} from '../model/useComposer';
import {AttachSheet} from './AttachSheet';
import {DraftAttachment} from './DraftAttachment';

export function Composer({conversationId}: {conversationId: string}): ReactElement {
  const {t} = useTranslation('chat');
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const attachSheet = useDisclosure();
  const {draft, errorMessage, canSend, isPreparingFile, changeDraft, pickFile, sendDraft} =
    useComposer(conversationId);

  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {draft.file && (
        <DraftAttachment file={draft.file} onRemove={() => changeDraft({file: null})} />
      )}
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon={Paperclip}
          label={t('composer.attach')}
          isLoading={isPreparingFile}
          onPress={attachSheet.open}
        />
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          value={draft.text}
          onChangeText={text => changeDraft({text})}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
        />
        <Touchable
          aria-label={t('composer.send')}
          disabled={!canSend}
          onPress={() => void sendDraft()}
          style={styles.sendButton}>
          <Send size={20} color={colors.onPrimary} />
        </Touchable>
      </View>
      <AttachSheet
        isVisible={attachSheet.isOpen}
        onClose={attachSheet.close}
        onSelect={source => void pickFile(source)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'flex-end', marginLeft: -8},
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    maxHeight: 128,
    marginLeft: 2,
    marginRight: 8,
    paddingHorizontal: 15,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: 22,
    borderColor: colors.outline,
    backgroundColor: colors.screenBackground,
    color: colors.textPrimary,
  },
  sendButton: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: colors.primary,
  },
}));
