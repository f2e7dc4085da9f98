import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ParticipantType, UnreadTotals} from '@/shared/api/generated/api.schemas';
import {Chip} from '@/shared/ui/inputs/Chip';
import {ScrollRow} from '@/shared/ui/layout/ScrollRow';

const PARTICIPANT_TYPES: ParticipantType[] = ['driver', 'customer', 'staff'];

interface ParticipantChipsProps {
  value: ParticipantType | undefined;
  onChange: (value: ParticipantType | undefined) => void;
  hasAllOption?: boolean;
  unreadTotals?: UnreadTotals;
}

export function ParticipantChips({
  value,
  onChange,
  hasAllOption,
  unreadTotals,
}: ParticipantChipsProps): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  return (
    <ScrollRow>
      {hasAllOption && (
        <Chip label={t('filters.all')} isSelected={!value} onPress={() => onChange(undefined)} />
      )}
      {PARTICIPANT_TYPES.map(type => {
        const label = t(`filters.${type}`);
        const unreadCount = unreadTotals?.[type] || undefined;
        return (
          <Chip
            key={type}
            label={label}
            count={unreadCount}
            accessibilityLabel={
              unreadCount ? t('common:navigation.unreadTab', {label, unreadCount}) : label
            }
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        );
      })}
    </ScrollRow>
  );
}
