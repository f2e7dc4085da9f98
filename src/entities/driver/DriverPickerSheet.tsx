import UserRound from 'lucide-react-native/icons/user-round';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {Sheet, type SheetProps} from '@/shared/ui/sheets/Sheet';
import {DriverOptions, type DriverOptionsProps} from './DriverOptions';

type DriverPickerSheetProps = Pick<SheetProps, 'isVisible' | 'onClose' | 'title' | 'subtitle'> &
  Omit<DriverOptionsProps, 'searchText'>;

/** Chooses one active driver. A choice closes the sheet. */
export function DriverPickerSheet({
  isVisible,
  onClose,
  title,
  subtitle,
  onSelect,
  ...optionsProps
}: DriverPickerSheetProps): ReactElement {
  const {t} = useTranslation('drivers');
  const [searchText, setSearchText] = useState('');

  useEffect(() => {
    if (isVisible) {
      setSearchText('');
    }
  }, [isVisible]);

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      icon={UserRound}
      toolbar={<SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />}>
      <DriverOptions
        {...optionsProps}
        searchText={searchText}
        onSelect={driver => {
          onClose();
          onSelect(driver);
        }}
      />
    </Sheet>
  );
}
