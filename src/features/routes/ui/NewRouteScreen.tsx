import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RouteErrorNotice} from '@/entities/route/RouteErrorNotice';
import {formatDate} from '@/shared/lib/formatDate';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {Screen} from '@/shared/ui/layout/Screen';
import {useNewRouteForm} from '../model/useNewRouteForm';
import {BookingPickerList} from './BookingPickerList';
import {CrewFields} from './CrewFields';

export function NewRouteScreen({route: {params}}: ScreenProps<'NewRoute'>): ReactElement {
  const {t} = useTranslation('routes');
  const {crew, setCrew, picker, error, isSaving, submitForm} = useNewRouteForm(params.date);
  return (
    <Screen
      leading="close"
      title={t('form.newTitle')}
      subtitle={formatDate(params.date, 'long')}
      dataUpdatedAt={picker.query.dataUpdatedAt}
      footer={
        <>
          <RouteErrorNotice error={error} />
          <Button
            label={t('form.create', {count: picker.selectedIds.length})}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </>
      }>
      <BookingPickerList picker={picker}>
        <Card>
          <CrewFields crew={crew} onChange={setCrew} />
        </Card>
      </BookingPickerList>
    </Screen>
  );
}
