import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {FloatingButton} from '@/shared/ui/buttons/FloatingButton';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {CardList} from '@/shared/ui/layout/CardList';
import {Screen} from '@/shared/ui/layout/Screen';
import {useStaffList} from '../model/useStaffList';
import {StaffCard} from './StaffCard';
import {StaffMenuSheet} from './StaffMenuSheet';

export function StaffScreen({navigation}: ScreenProps<'Staff'>): ReactElement {
  const {t} = useTranslation('company');
  const query = useStaffList();
  const menu = useDisclosure();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedUser = query.data?.find(user => user.id === selectedId);
  const activeUsers = query.data?.filter(user => user.active);

  function openMenu(staffId: string): void {
    setSelectedId(staffId);
    menu.open();
  }

  return (
    <Screen
      title={t('staff.title')}
      subtitle={activeUsers && t('staff.activeCount', {count: activeUsers.length})}
      dataUpdatedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={4} />}>
        {users => (
          <CardList
            hasFloatingButton
            data={users}
            renderItem={({item}) => <StaffCard user={item} onPress={() => openMenu(item.id)} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      <FloatingButton
        icon={Plus}
        label={t('staffForm.newTitle')}
        onPress={() => navigation.navigate('StaffForm')}
      />
      {selectedUser && (
        <StaffMenuSheet isVisible={menu.isOpen} onClose={menu.close} user={selectedUser} />
      )}
    </Screen>
  );
}
