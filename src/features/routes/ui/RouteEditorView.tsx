import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route} from '@/shared/api/generated/api.schemas';
import {Button} from '@/shared/ui/buttons/Button';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import type {HeaderProps} from '@/shared/ui/layout/Header';
import {Screen} from '@/shared/ui/layout/Screen';
import {getRouteSubtitle, getRouteTitle} from '../model/describeRoute';
import {useRouteEditor} from '../model/useRouteEditor';
import {RouteEditorContent} from './RouteEditorContent';
import {RouteEditorSheets} from './RouteEditorSheets';

interface RouteEditorViewProps {
  route: Route;
  initialBookingId: string | undefined;
  dataUpdatedAt: number;
}

export function RouteEditorView({
  route,
  initialBookingId,
  dataUpdatedAt,
}: RouteEditorViewProps): ReactElement {
  const {t} = useTranslation(['routes', 'common']);
  const editor = useRouteEditor(route, initialBookingId);
  const {selectedIds, selectUnfinishedStops, endSelection} = editor.selection;

  const routeHeader: HeaderProps = {
    title: getRouteTitle(route),
    subtitle: getRouteSubtitle(route),
    actions: (
      <>
        <IconButton
          icon={Share}
          label={t('editor.export')}
          isDisabled={route.stopCount === 0}
          onPress={() => editor.openSheet('export')}
        />
        <IconButton
          icon={EllipsisVertical}
          label={t('common:actions.more')}
          onPress={() => editor.openSheet('routeMenu')}
        />
      </>
    ),
  };
  const selectionHeader: HeaderProps | null = selectedIds && {
    title: t('selection.count', {count: selectedIds.length}),
    subtitle: t('selection.hint'),
    leading: 'close',
    onLeadingPress: endSelection,
    actions: (
      <IconButton
        icon={ListChecks}
        label={t('selection.selectRemaining')}
        onPress={selectUnfinishedStops}
      />
    ),
  };

  return (
    <Screen
      {...(selectionHeader ?? routeHeader)}
      dataUpdatedAt={dataUpdatedAt}
      footer={
        selectedIds && (
          <Button
            icon={MessageSquareText}
            label={t('editor.sendSms')}
            isDisabled={selectedIds.length === 0}
            onPress={() => editor.openSheet('sms')}
          />
        )
      }>
      <RouteEditorContent editor={editor} />
      <RouteEditorSheets editor={editor} />
    </Screen>
  );
}
