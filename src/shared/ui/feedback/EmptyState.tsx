import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {Button, type ButtonProps} from '../buttons/Button';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone = 'primary',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const {fill, text} = useColors().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.icon, {backgroundColor: fill}]}>
        <Icon size={42} color={text} />
      </View>
      <AppText role="heading" variant="screenTitle" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 24},
  icon: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 10,
    borderRadius: 48,
  },
  text: {maxWidth: 300, textAlign: 'center'},
  action: {minWidth: 140, marginTop: 10},
});
