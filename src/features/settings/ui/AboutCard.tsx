import CloudSun from 'lucide-react-native/icons/cloud-sun';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {APP_VERSION} from '@/shared/lib/appVersion';
import {useColors} from '@/shared/theme/useTheme';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {Logo} from '@/shared/ui/Logo';

const DATA_SOURCES = [
  {name: 'roads', icon: Route, url: 'https://www.openstreetmap.org/copyright'},
  {name: 'addresses', icon: MapPin, url: 'https://geoscape.com.au/data/g-naf-core/'},
  {name: 'weather', icon: CloudSun, url: 'https://open-meteo.com/'},
] as const;

export function AboutCard(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const colors = useColors();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('cannotOpenLink', {url}), {isError: true}));
  }

  return (
    <Card variant="rows">
      <DividedRows>
        <ListRow
          leading={<Logo size={40} />}
          title={t('common:appName')}
          subtitle={t('version', {version: APP_VERSION})}
        />
        {DATA_SOURCES.map(({name, icon, url}) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            iconTone="neutral"
            title={t(`attributions.${name}.title`)}
            subtitle={t(`attributions.${name}.credit`)}
            trailing={<ExternalLink size={18} color={colors.textSecondary} />}
            onPress={() => openLink(url)}
          />
        ))}
      </DividedRows>
    </Card>
  );
}
