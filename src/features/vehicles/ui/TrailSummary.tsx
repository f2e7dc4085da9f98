import type {UseQueryResult} from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Trail} from '@/shared/api/generated/api.schemas';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {describeTrail} from '../model/describeTrail';

interface TrailSummaryProps {
  query: UseQueryResult<Trail>;
  onRecentre: () => void;
}

export function TrailSummary({query, onRecentre}: TrailSummaryProps): ReactElement {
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
      {query.data?.startedAt && (
        <IconButton
          variant="plain"
          icon={LocateFixed}
          label={t('trail.recentre')}
          onPress={onRecentre}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 46,
    paddingLeft: 16,
    paddingRight: 12,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  text: {flex: 1},
}));
