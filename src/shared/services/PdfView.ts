export interface PdfViewProps {
  uri: string;
  accessibilityLabel: string;
  onError: () => void;
}
