import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';

export function PrivacyNote(): ReactElement {
  const {t} = useTranslation('drivers');
  const colors = useColors();
  return (
    <View style={styles.note}>
      <Lock size={16} color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('form.privacy')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', gap: 8, paddingHorizontal: 12},
  text: {flex: 1},
});
