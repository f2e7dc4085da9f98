import type {LucideIcon} from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '@/shared/services/useServices';
import {
  saveThemePreference,
  THEME_PREFERENCES,
  useThemeStore,
  type ThemePreference,
} from '@/shared/theme/themeStore';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';
import {showErrorToast} from '@/shared/ui/feedback/toastStore';
import {Touchable} from '@/shared/ui/Touchable';

const THEME_ICONS: Record<ThemePreference, LucideIcon> = {
  system: Smartphone,
  light: Sun,
  dark: Moon,
};

export function ThemeCard(): ReactElement {
  const {t} = useTranslation('settings');
  const styles = useStyles();
  const colors = useColors();
  const {keyValueStorage} = useServices();
  const selectedPreference = useThemeStore(state => state.preference);
  return (
    <Card>
      <View role="radiogroup" aria-label={t('theme')} style={styles.options}>
        {THEME_PREFERENCES.map(preference => {
          const Icon = THEME_ICONS[preference];
          const isSelected = preference === selectedPreference;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={preference}
              role="radio"
              aria-checked={isSelected}
              onPress={() =>
                void saveThemePreference(keyValueStorage, preference).catch(showErrorToast)
              }
              style={[styles.option, isSelected && styles.selected]}>
              <Icon size={22} color={colors[color]} />
              <AppText variant="label" color={color}>
                {t(`themes.${preference}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: {flexDirection: 'row', gap: 8},
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: 16,
    borderColor: colors.outline,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryContainer},
}));
