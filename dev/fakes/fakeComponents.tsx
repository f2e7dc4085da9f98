import type {ReactElement} from 'react';
import {Pressable, TextInput, View} from 'react-native';
import type {DateTimePickerProps} from '@/shared/services/DateTimePicker';
import type {MapViewProps} from '@/shared/services/MapView';
import type {PdfViewProps} from '@/shared/services/PdfView';

/** Renders each marker as a button. */
export function FakeMapView({markers, onMarkerPress}: MapViewProps): ReactElement {
  return (
    <View>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

/** Renders an input labelled "<title> picker". Changing its text confirms that value. */
export function FakeDateTimePicker({
  isVisible,
  title,
  value,
  onConfirm,
  onClose,
}: DateTimePickerProps): ReactElement | null {
  function confirmValue(text: string): void {
    onClose();
    onConfirm(text);
  }
  return isVisible ? (
    <TextInput aria-label={`${title} picker`} value={value} onChangeText={confirmValue} />
  ) : null;
}

export function FakePdfView({accessibilityLabel}: PdfViewProps): ReactElement {
  return <View accessible role="document" aria-label={accessibilityLabel} />;
}
