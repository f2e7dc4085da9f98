import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriverSummary} from '@/shared/api/generated/api.schemas';
import {Button} from '@/shared/ui/buttons/Button';
import {useDriverRemoval} from '../model/useDriverRemoval';
import {RemovalBlockedSheet} from './RemovalBlockedSheet';

export function RemoveDriverButton({driver}: {driver: DriverSummary}): ReactElement {
  const {t} = useTranslation('drivers');
  const {isRemoving, blockingWork, blockedSheet, requestRemoval} = useDriverRemoval(driver);
  return (
    <>
      <Button
        variant="dangerSecondary"
        icon={UserRoundMinus}
        label={t('removal.action')}
        isLoading={isRemoving}
        onPress={requestRemoval}
      />
      {blockingWork && (
        <RemovalBlockedSheet
          isVisible={blockedSheet.isOpen}
          onClose={blockedSheet.close}
          driver={driver}
          work={blockingWork}
        />
      )}
    </>
  );
}
