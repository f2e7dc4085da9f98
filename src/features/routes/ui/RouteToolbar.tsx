import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {Button} from '@/shared/ui/buttons/Button';
import {ScrollRow} from '@/shared/ui/layout/ScrollRow';
import type {RouteEditor} from '../model/useRouteEditor';

export function RouteToolbar({editor}: {editor: RouteEditor}): ReactElement {
  const {t} = useTranslation('routes');
  const navigation = useAppNavigation();
  const {route, pendingTypes, edits, optimisation, selection} = editor;
  const isFinished = route.finishedStopCount === route.stopCount;
  const isSaving = pendingTypes.length > 0;
  return (
    <ScrollRow>
      {!isFinished && (
        <>
          <Button
            isCompact
            icon={Zap}
            label={t('editor.optimise')}
            isLoading={pendingTypes.includes('optimise')}
            isDisabled={isSaving}
            onPress={() => optimisation.optimiseStops(false)}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('editor.optimiseNoTolls')}
            isLoading={pendingTypes.includes('optimiseNoTolls')}
            isDisabled={isSaving}
            onPress={() => optimisation.optimiseStops(true)}
          />
          <Button
            isCompact
            variant="secondary"
            icon={ArrowUpDown}
            label={t('editor.reverse')}
            isLoading={pendingTypes.includes('reverse')}
            isDisabled={isSaving || route.stopCount - route.finishedStopCount < 2}
            onPress={() => void edits.reverseStops()}
          />
          <Button
            isCompact
            variant="secondary"
            icon={PackagePlus}
            label={t('editor.addPickup')}
            onPress={() => navigation.navigate('AddPickup', {routeId: route.id})}
          />
        </>
      )}
      <Button
        isCompact
        variant="secondary"
        icon={MessageSquareText}
        label={t('editor.textCustomers')}
        onPress={selection.startSelection}
      />
    </ScrollRow>
  );
}
