/** Values are YYYY-MM-DD in `date` mode and HH:mm in `time` mode. The device's time zone has no effect. */
export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  /** Called on cancellation, and before `onConfirm`. */
  onClose: () => void;
}
