import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FailedReason} from '@/shared/api/generated/api.schemas';
import {Chip} from '@/shared/ui/inputs/Chip';
import {ChipGroup} from '@/shared/ui/inputs/ChipGroup';
import {FieldFrame} from '@/shared/ui/inputs/FieldFrame';
import {TextField} from '@/shared/ui/inputs/TextField';
import type {StatusForm} from '../model/useStatusForm';

const MAX_NOTE_LENGTH = 500;

export function FailureFields({form}: {form: StatusForm}): ReactElement {
  const {t} = useTranslation(['bookings', 'bookingTerms']);
  const {draft, updateDraft, fieldError} = form;
  return (
    <>
      <FieldFrame label={t('status.failedReason')} error={fieldError}>
        <ChipGroup>
          {Object.values(FailedReason).map(failedReason => (
            <Chip
              key={failedReason}
              label={t(`bookingTerms:failedReason.${failedReason}`)}
              isSelected={failedReason === draft.failedReason}
              onPress={() => updateDraft({failedReason})}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <TextField
        label={t('status.failedNote')}
        returnKeyType="done"
        maxLength={MAX_NOTE_LENGTH}
        value={draft.failedNote ?? ''}
        onChangeText={failedNote => updateDraft({failedNote})}
      />
    </>
  );
}
