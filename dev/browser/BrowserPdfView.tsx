import type {ReactElement} from 'react';
import type {PdfViewProps} from '@/shared/services/PdfView';

export function BrowserPdfView({uri, accessibilityLabel}: PdfViewProps): ReactElement {
  return (
    <iframe
      role="document"
      title={accessibilityLabel}
      src={`${uri}#toolbar=0&view=FitH`}
      style={{flex: 1, border: 0}}
    />
  );
}
