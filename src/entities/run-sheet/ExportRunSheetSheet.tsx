import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useOpenDocument} from '@/entities/document/useOpenDocument';
import type {Route, RunSheetFormat} from '@/shared/api/generated/api.schemas';
import {exportRunSheet} from '@/shared/api/generated/run-sheets';
import {formatDate} from '@/shared/lib/formatDate';
import {joinParts} from '@/shared/lib/text';
import {useColors} from '@/shared/theme/useTheme';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {Sheet} from '@/shared/ui/sheets/Sheet';

const FORMAT_OPTIONS = [
  {format: 'pdf', icon: FileText, tone: 'danger'},
  {format: 'xlsx', icon: FileSpreadsheet, tone: 'success'},
] as const;

interface ExportRunSheetSheetProps {
  isVisible: boolean;
  route: Route;
  onClose: () => void;
}

/** Returns a name such as run-sheet-2027-01-12-Jack-OBrien.pdf. */
function getFileName({date, driver}: Route, format: RunSheetFormat): string {
  const nameWords =
    driver?.name
      .slice(0, 40)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${['run-sheet', date, ...nameWords].join('-')}.${format}`;
}

export function ExportRunSheetSheet({
  isVisible,
  route,
  onClose,
}: ExportRunSheetSheetProps): ReactElement {
  const {t} = useTranslation(['documents', 'bookingTerms']);
  const colors = useColors();
  const {mutate: openDocument, isPending, variables} = useOpenDocument();

  function openRunSheet(format: RunSheetFormat): void {
    openDocument(
      {
        title: t('runSheet.title'),
        fileName: getFileName(route, format),
        download: () => exportRunSheet(route.id, {format}),
      },
      {onSuccess: () => onClose()},
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      icon={Share}
      title={t('runSheet.exportTitle')}
      subtitle={joinParts(
        route.driver?.name,
        formatDate(route.date, 'short'),
        t('bookingTerms:stopCount', {count: route.stopCount}),
      )}>
      <DividedRows>
        {FORMAT_OPTIONS.map(({format, icon, tone}) => {
          const isDownloading = isPending && variables.fileName.endsWith(format);
          return (
            <ListRow
              key={format}
              icon={icon}
              iconTone={tone}
              title={t(`runSheet.formats.${format}.name`)}
              subtitle={t(`runSheet.formats.${format}.description`)}
              trailing={isDownloading ? <ActivityIndicator color={colors.primary} /> : undefined}
              disabled={isPending}
              onPress={() => openRunSheet(format)}
            />
          );
        })}
      </DividedRows>
    </Sheet>
  );
}
