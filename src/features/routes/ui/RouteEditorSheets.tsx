import {Fragment, type ReactElement} from 'react';
import {ExportRunSheetSheet} from '@/entities/run-sheet/ExportRunSheetSheet';
import {SendSmsSheet} from '@/entities/sms/SendSmsSheet';
import type {RouteEditor} from '../model/useRouteEditor';
import {LateStopsSheet} from './LateStopsSheet';
import {RouteMenuSheet} from './RouteMenuSheet';
import {StopMenuSheet} from './StopMenuSheet';
import {StopWindowSheet} from './StopWindowSheet';

export function RouteEditorSheets({editor}: {editor: RouteEditor}): ReactElement {
  const {route, focusedStop, selection, optimisation, visibleSheet, closeSheet} = editor;
  const sheetProps = {route, onClose: closeSheet};
  return (
    <>
      <RouteMenuSheet {...sheetProps} isVisible={visibleSheet === 'routeMenu'} />
      <ExportRunSheetSheet {...sheetProps} isVisible={visibleSheet === 'export'} />
      <SendSmsSheet
        {...sheetProps}
        isVisible={visibleSheet === 'sms'}
        stopIds={selection.selectedIds ?? (focusedStop ? [focusedStop.id] : [])}
        onSent={selection.endSelection}
      />
      <LateStopsSheet optimisation={optimisation} />
      {focusedStop && (
        <Fragment key={focusedStop.id}>
          <StopMenuSheet editor={editor} stop={focusedStop} />
          <StopWindowSheet
            {...sheetProps}
            isVisible={visibleSheet === 'window'}
            stop={focusedStop}
          />
        </Fragment>
      )}
    </>
  );
}
