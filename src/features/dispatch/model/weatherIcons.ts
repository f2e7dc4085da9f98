import type {LucideIcon} from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudMoonRain from 'lucide-react-native/icons/cloud-moon-rain';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type {LocalWeather, WeatherCondition} from '@/shared/api/generated/api.schemas';

const DAY_ICONS: Record<WeatherCondition, LucideIcon> = {
  clear: Sun,
  partly_cloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  showers: CloudSunRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};

const NIGHT_ICONS = {...DAY_ICONS, clear: Moon, partly_cloudy: CloudMoon, showers: CloudMoonRain};

export function getWeatherIcon({condition, isDay}: LocalWeather): LucideIcon {
  if (!condition) {
    return Thermometer;
  }
  return isDay ? DAY_ICONS[condition] : NIGHT_ICONS[condition];
}
