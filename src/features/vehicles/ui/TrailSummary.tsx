import type {UseQueryResult} from '@tanstack/react-query';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Trail} from '@/shared/api/generated/api.schemas';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {describeTrail} from '../model/describeTrail';

export function TrailSummary({query}: {query: UseQueryResult<Trail>}): ReactElement {
  const {t} = useTranslation(['vehicles', 'common']);
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.bar}>
      <RouteIcon size={16} color={colors.primary} />
      {query.isPending ? (
        <Skeleton style={styles.text}>
          <SkeletonBlock width="60%" />
        </Skeleton>
      ) : (
        <AppText variant="label" style={styles.text}>
          {query.data ? describeTrail(query.data) : t('trail.loadFailure')}
        </AppText>
      )}
      {query.isLoadingError && (
        <TextButton label={t('common:actions.retry')} onPress={() => void query.refetch()} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 44,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  text: {flex: 1},
}));
