import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatShortAddress} from '@/entities/address/formatAddress';
import type {ProposedRoute} from '@/shared/api/generated/api.schemas';
import {formatWindow} from '@/shared/lib/formatDate';
import {joinParts} from '@/shared/lib/text';
import type {Disclosure} from '@/shared/lib/useDisclosure';
import {AppText} from '@/shared/ui/AppText';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {MapPin} from '@/shared/ui/map/MapPin';
import {Sheet} from '@/shared/ui/sheets/Sheet';

export function ProposedStopsSheet({
  route,
  sheet,
}: {
  route: ProposedRoute;
  sheet: Disclosure;
}): ReactElement {
  const {t} = useTranslation(['dayPlan', 'bookingTerms']);
  return (
    <Sheet
      isVisible={sheet.isOpen}
      onClose={sheet.close}
      icon={Route}
      title={route.vehicle.driverName}
      subtitle={joinParts(route.vehicle.rego, t('preview.starts', {time: route.startTime}))}>
      <DividedRows>
        {route.stops.map(
          ({bookingId, kind, customerName, address, eta, windowStart, windowEnd}, index) => (
            <ListRow
              key={`${bookingId} ${kind}`}
              leading={<MapPin label={String(index + 1)} />}
              title={customerName}
              subtitle={joinParts(
                kind === 'pickup' && t('bookingTerms:stopKind.pickup'),
                formatShortAddress(address),
              )}
              trailing={
                <View style={styles.times}>
                  <AppText weight="bold">{eta}</AppText>
                  <AppText variant="footnote" color="textSecondary">
                    {windowStart && windowEnd && formatWindow(windowStart, windowEnd)}
                  </AppText>
                </View>
              }
            />
          ),
        )}
      </DividedRows>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  times: {alignItems: 'flex-end'},
});
