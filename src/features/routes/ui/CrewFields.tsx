import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DriverPickerSheet} from '@/entities/driver/DriverPickerSheet';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {SelectField} from '@/shared/ui/inputs/SelectField';
import {replaceDriver, type Crew} from '../model/crew';

interface CrewFieldsProps {
  crew: Crew;
  driverHint?: string;
  onChange: (crew: Crew) => void;
}

export function CrewFields({crew, driverHint, onChange}: CrewFieldsProps): ReactElement {
  const {t} = useTranslation('routes');
  const driverPicker = useDisclosure();
  const jockeyPicker = useDisclosure();
  return (
    <>
      <SelectField
        icon={UserRound}
        label={t('form.driver')}
        value={crew.driver?.name}
        placeholder={t('noDriver')}
        hint={driverHint}
        onPress={driverPicker.open}
      />
      <SelectField
        icon={UsersRound}
        label={t('form.jockey')}
        value={crew.jockey?.name}
        placeholder={t('noJockey')}
        onPress={jockeyPicker.open}
      />
      <DriverPickerSheet
        isVisible={driverPicker.isOpen}
        onClose={driverPicker.close}
        title={t('form.driver')}
        noneLabel={t('noDriver')}
        selectedId={crew.driver?.id}
        onSelect={driver => onChange(replaceDriver(crew, driver))}
      />
      <DriverPickerSheet
        isVisible={jockeyPicker.isOpen}
        onClose={jockeyPicker.close}
        title={t('form.jockey')}
        noneLabel={t('noJockey')}
        selectedId={crew.jockey?.id}
        excludedId={crew.driver?.id}
        onSelect={jockey => onChange({driver: crew.driver, jockey})}
      />
    </>
  );
}
