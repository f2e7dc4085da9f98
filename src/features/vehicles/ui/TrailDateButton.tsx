import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '@/shared/lib/formatDate';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useServices} from '@/shared/services/useServices';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {Touchable} from '@/shared/ui/Touchable';

interface TrailDateButtonProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function TrailDateButton({date, today, onChange}: TrailDateButtonProps): ReactElement {
  const {t} = useTranslation(['vehicles', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const {DateTimePicker} = useServices();
  const picker = useDisclosure();
  const dateText = date === today ? t('common:today') : formatDate(date, 'short');

  return (
    <>
      <Touchable
        aria-label={`${t('trail.date')}, ${dateText}`}
        onPress={picker.open}
        style={styles.button}>
        <CalendarDays size={16} color={colors.textPrimary} />
        <AppText variant="label">{dateText}</AppText>
        <ChevronDown size={16} color={colors.textPrimary} />
      </Touchable>
      <DateTimePicker
        isVisible={picker.isOpen}
        mode="date"
        title={t('trail.date')}
        value={date}
        maximumDate={today}
        onConfirm={onChange}
        onClose={picker.close}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 44,
    paddingHorizontal: 14,
    borderRadius: 22,
    backgroundColor: colors.cardBackground,
    boxShadow: colors.floatingShadow,
  },
}));
