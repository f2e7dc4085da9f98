import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocalWeather} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {getWeatherIcon} from '../model/weatherIcons';

export function WeatherValues({weather}: {weather: LocalWeather}): ReactElement {
  const {t} = useTranslation('dispatch', {keyPrefix: 'weather'});
  const colors = useColors();
  const {locality, condition, temperature, minTemperature, maxTemperature, rainChancePct} = weather;
  const Icon = getWeatherIcon(weather);
  const conditionLabel = condition ? t(`conditions.${condition}`) : t('title');
  const forecast = joinParts(
    minTemperature !== null &&
      maxTemperature !== null &&
      t('range', {min: Math.round(minTemperature), max: Math.round(maxTemperature)}),
    rainChancePct !== null && t('rainChance', {percentage: Math.round(rainChancePct)}),
  );
  return (
    <>
      <View style={styles.current}>
        <View accessible role="img" aria-label={conditionLabel}>
          <Icon size={24} color={colors.headerText} />
        </View>
        {temperature !== null && (
          <AppText variant="metric" color="headerText">
            {t('temperature', {degrees: Math.round(temperature)})}
          </AppText>
        )}
      </View>
      <AppText variant="footnote" color="headerTextSecondary" numberOfLines={1}>
        {locality ?? conditionLabel}
      </AppText>
      <AppText variant="footnote" color="headerTextSecondary">
        {forecast}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  current: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
