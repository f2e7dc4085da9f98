import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {Touchable} from '@/shared/ui/Touchable';
import {STEPS, type Step} from '../model/useFormSteps';

interface StepIndicatorProps {
  currentStep: Step;
  onPress: (step: Step) => void;
}

export function StepIndicator({currentStep, onPress}: StepIndicatorProps): ReactElement {
  const {t} = useTranslation('bookingForm');
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.row}>
      {STEPS.map((step, index) => {
        const isCurrent = step === currentStep;
        const name = t(`steps.${step}`);
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={isCurrent}
            aria-label={t('stepLabel', {name, number: index + 1, total: STEPS.length})}
            onPress={() => !isCurrent && onPress(step)}
            style={styles.step}>
            <View style={[styles.bar, index <= STEPS.indexOf(currentStep) && styles.reachedBar]} />
            <AppText
              variant="footnote"
              weight={isCurrent ? 'bold' : 'regular'}
              color={isCurrent ? 'headerText' : 'headerTextSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: 6, paddingHorizontal: 16},
  step: {flex: 1, minHeight: 44, gap: 6, paddingTop: 4},
  bar: {height: 4, borderRadius: 2, backgroundColor: colors.headerTrack},
  reachedBar: {backgroundColor: colors.accent},
}));
