import Headset from 'lucide-react-native/icons/headset';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';
import {OptionRow} from '@/shared/ui/inputs/OptionRow';
import type {StaffFormValues} from '../model/staffFormValues';

const ROLE_OPTIONS = [
  {role: 'dispatcher', icon: Headset},
  {role: 'admin', icon: ShieldCheck},
] as const;

export function RoleCard({control}: {control: Control<StaffFormValues>}): ReactElement {
  const {t} = useTranslation(['company', 'common']);
  const {field} = useController({control, name: 'role'});
  return (
    <>
      <SectionLabel isAboveCard label={t('staffForm.role')} />
      <Card variant="rows">
        <DividedRows>
          {ROLE_OPTIONS.map(({role, icon}) => (
            <OptionRow
              key={role}
              icon={icon}
              title={t(`common:roles.${role}`)}
              subtitle={t(`staffForm.roleDescriptions.${role}`)}
              isSelected={role === field.value}
              onPress={() => field.onChange(role)}
            />
          ))}
        </DividedRows>
      </Card>
    </>
  );
}
