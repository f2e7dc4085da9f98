import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';

export function FiguresCard({figures}: {figures: {label: string; value: string}[]}): ReactElement {
  return (
    <Card style={styles.card}>
      {figures.map(({label, value}, index) => (
        <View key={label} accessible style={[styles.figure, figures.length > 3 && styles.half]}>
          <AppText variant="metric" color={index === 0 ? 'primary' : 'textPrimary'}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap'},
  figure: {flexGrow: 1},
  half: {flexGrow: 0, minWidth: '47%'},
});
