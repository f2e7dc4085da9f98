import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {Button} from '@/shared/ui/buttons/Button';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {Notice} from '@/shared/ui/feedback/Notice';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {OptionRow} from '@/shared/ui/inputs/OptionRow';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import {formatRateTerms} from './formatRateTerms';
import {useRateCardList} from './useRateCardList';

interface RateCardPickerSheetProps {
  isVisible: boolean;
  selectedId: string;
  onSelect: (rateCardId: string) => void;
  onClose: () => void;
}

export function RateCardPickerSheet({
  isVisible,
  selectedId,
  onSelect,
  onClose,
}: RateCardPickerSheetProps): ReactElement {
  const {t} = useTranslation('rateCards');
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const query = useRateCardList();

  function selectRateCard(rateCardId: string): void {
    onClose();
    onSelect(rateCardId);
  }

  function openRateCardForm(): void {
    onClose();
    navigation.navigate('RateCardForm');
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      icon={Receipt}
      title={t('picker.title')}
      subtitle={t('picker.subtitle')}
      footer={
        isAdmin && (
          <Button variant="secondary" icon={Plus} label={t('add')} onPress={openRateCardForm} />
        )
      }>
      <QueryView query={query} skeleton={<RowsSkeleton variant="rows" rowCount={3} />}>
        {rateCards => (
          <DividedRows>
            {rateCards.length === 0 && (
              <Notice
                tone="information"
                message={t(isAdmin ? 'picker.emptyForAdmin' : 'picker.emptyForDispatcher')}
              />
            )}
            {rateCards.map(rateCard => (
              <OptionRow
                key={rateCard.id}
                title={rateCard.name}
                subtitle={formatRateTerms(rateCard)}
                isSelected={rateCard.id === selectedId}
                onPress={() => selectRateCard(rateCard.id)}
              />
            ))}
          </DividedRows>
        )}
      </QueryView>
    </Sheet>
  );
}
