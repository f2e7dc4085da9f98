import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Attention} from '@/shared/api/generated/api.schemas';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {ATTENTION_APPEARANCES, ATTENTION_GROUP_NAMES} from './attentionGroups';
import {describeAttentionGroup} from './describeAttentionGroup';

export function AttentionSummaryRows({attention}: {attention: Attention}): ReactElement {
  const {t} = useTranslation('attention');
  const navigation = useAppNavigation();
  const groupNames = ATTENTION_GROUP_NAMES.filter(groupName => attention[groupName].count > 0);

  if (groupNames.length === 0) {
    return (
      <ListRow
        icon={CircleCheck}
        iconTone="success"
        title={t('empty.title')}
        subtitle={t('empty.summary')}
      />
    );
  }
  return (
    <DividedRows>
      {groupNames.map(groupName => (
        <ListRow
          key={groupName}
          icon={ATTENTION_APPEARANCES[groupName].icon}
          iconTone={ATTENTION_APPEARANCES[groupName].tone}
          title={t(`summary.${groupName}`, {count: attention[groupName].count})}
          subtitle={describeAttentionGroup(attention, groupName)}
          onPress={() => navigation.navigate('NeedsAttention', {groupName})}
        />
      ))}
    </DividedRows>
  );
}
