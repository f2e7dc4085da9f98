import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ATTENTION_APPEARANCES, type AttentionGroupName} from '@/entities/attention/attentionGroups';
import type {AttentionDriver} from '@/shared/api/generated/api.schemas';
import {openDialer} from '@/shared/lib/openDialer';
import {joinParts} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';
import {Button, type ButtonProps} from '@/shared/ui/buttons/Button';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {Card} from '@/shared/ui/display/Card';
import {IconTile} from '@/shared/ui/display/IconTile';
import {Pill} from '@/shared/ui/display/Pill';
import {Touchable} from '@/shared/ui/Touchable';

interface ProblemCardProps {
  groupName: AttentionGroupName;
  title: string;
  subtitle: string;
  status: string;
  detail: string;
  driver: AttentionDriver | null;
  actions: Pick<ButtonProps, 'label' | 'onPress'>[];
  onPress: () => void;
}

export function ProblemCard({
  groupName,
  title,
  subtitle,
  status,
  detail,
  driver,
  actions,
  onPress,
}: ProblemCardProps): ReactElement {
  const {t} = useTranslation('attention');
  const {icon, tone} = ATTENTION_APPEARANCES[groupName];
  return (
    <Card variant="list" style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <View style={styles.row}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <Pill label={status} tone={tone} />
          </View>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
          <AppText variant="caption" weight="medium" numberOfLines={2}>
            {joinParts(detail, driver?.name)}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.row}>
        {actions.map(action => (
          <Button
            key={action.label}
            {...action}
            isCompact
            variant="secondary"
            style={styles.action}
          />
        ))}
        {driver && (
          <IconButton
            variant="tonal"
            icon={Phone}
            label={t('actions.call', {name: driver.name})}
            onPress={() => openDialer(driver.phone)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  summary: {flexDirection: 'row', gap: 12},
  text: {flex: 1, gap: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
  action: {flex: 1, paddingHorizontal: 8},
});
