import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';
import {Screen} from '@/shared/ui/layout/Screen';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {REPORT_SECTIONS} from '../model/reportMenu';

export function ReportsScreen({navigation}: ScreenProps<'Reports'>): ReactElement {
  const {t} = useTranslation('reports');
  const isAdmin = useIsAdmin();
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        {REPORT_SECTIONS.map(section => (
          <Fragment key={section.name}>
            <SectionLabel isAboveCard label={t(`sections.${section.name}`)} />
            <Card variant="rows">
              <DividedRows>
                {section.reports
                  .filter(({name}) => isAdmin || name !== 'staff')
                  .map(({name, icon}) => (
                    <ListRow
                      key={name}
                      icon={icon}
                      title={t(`${name}.title`)}
                      subtitle={t(`${name}.description`)}
                      onPress={() => navigation.navigate('Report', {name})}
                    />
                  ))}
              </DividedRows>
            </Card>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}
