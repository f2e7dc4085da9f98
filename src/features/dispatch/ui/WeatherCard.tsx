import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {useWeather} from '../model/useWeather';
import {WeatherValues} from './WeatherValues';

export function WeatherCard(): ReactElement {
  const {t} = useTranslation('dispatch', {keyPrefix: 'weather'});
  const styles = useStyles();
  const colors = useColors();
  const weatherQuery = useWeather();
  return (
    <View style={styles.card}>
      {weatherQuery.isSuccess && <WeatherValues weather={weatherQuery.data} />}
      {weatherQuery.isError && (
        <>
          <CloudOff size={22} color={colors.headerTextSecondary} />
          <AppText variant="label" color="headerText">
            {t('title')}
          </AppText>
          <AppText variant="footnote" color="headerTextSecondary">
            {t('unavailable')}
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexShrink: 1,
    width: 124,
    minWidth: 96,
    minHeight: 76,
    justifyContent: 'center',
    marginLeft: 'auto',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 16,
    backgroundColor: colors.headerSurface,
  },
}));
