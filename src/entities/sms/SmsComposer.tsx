import Plus from 'lucide-react-native/icons/plus';
import {useRef, type ReactElement} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormTextField} from '@/shared/forms/FormTextField';
import {Chip} from '@/shared/ui/inputs/Chip';
import {ChipGroup} from '@/shared/ui/inputs/ChipGroup';
import {ScrollRow} from '@/shared/ui/layout/ScrollRow';
import {MAX_SMS_BODY_LENGTH} from './useSmsForm';

const TEMPLATE_KEYS = ['onTheWay', 'reminder', 'runningLate', 'missedYou'] as const;
const PLACEHOLDER_NAMES = ['name', 'reference', 'window', 'eta', 'date', 'company'] as const;

export function SmsComposer({form}: {form: UseFormReturn<{body: string}>}): ReactElement {
  const {t} = useTranslation('sms');
  const body = useWatch({control: form.control, name: 'body'});
  /** Null means the end of the text. */
  const selection = useRef<{start: number; end: number} | null>(null);
  const selectedKey = TEMPLATE_KEYS.find(key => t(`templates.${key}.body`) === body);

  function replaceBody(text: string): void {
    selection.current = null;
    form.setValue('body', text);
    form.clearErrors();
  }

  function startOwnText(): void {
    if (selectedKey) {
      replaceBody('');
    }
    form.setFocus('body');
  }

  function insertPlaceholder(name: string): void {
    const {start, end} = selection.current ?? {start: body.length, end: body.length};
    const precedingText = body.slice(0, start);
    const separator = /[^\s(]$/.test(precedingText) ? ' ' : '';
    const leadingText = `${precedingText}${separator}{${name}}`;
    replaceBody(leadingText + body.slice(end));
    selection.current = {start: leadingText.length, end: leadingText.length};
  }

  return (
    <>
      <ChipGroup>
        {TEMPLATE_KEYS.map(key => (
          <Chip
            key={key}
            label={t(`templates.${key}.name`)}
            isSelected={key === selectedKey}
            onPress={() => replaceBody(t(`templates.${key}.body`))}
          />
        ))}
        <Chip label={t('ownText')} isSelected={!selectedKey} onPress={startOwnText} />
      </ChipGroup>
      <FormTextField
        control={form.control}
        name="body"
        label={t('message')}
        placeholder={t('messagePlaceholder')}
        multiline
        maxLength={MAX_SMS_BODY_LENGTH}
        onSelectionChange={event => {
          selection.current = event.nativeEvent.selection;
        }}
      />
      <View style={styles.placeholders}>
        <ScrollRow>
          {PLACEHOLDER_NAMES.map(name => (
            <Chip
              key={name}
              role="button"
              label={t(`placeholders.${name}`)}
              accessibilityLabel={t('insertPlaceholder', {name: t(`placeholders.${name}`)})}
              trailingIcon={Plus}
              onPress={() => insertPlaceholder(name)}
            />
          ))}
        </ScrollRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  placeholders: {marginHorizontal: -16, marginTop: -14, marginBottom: -4},
});
