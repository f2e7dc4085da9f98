import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '@/shared/ui/display/Card';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';

interface FormCardProps {
  title: string;
  /** A TextButton at the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function FormCard({title, action, children}: FormCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.title}>
          <SectionLabel label={title} />
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  title: {flex: 1},
});
