import type {LucideIcon} from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Timer from 'lucide-react-native/icons/timer';
import UserX from 'lucide-react-native/icons/user-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {Attention} from '@/shared/api/generated/api.schemas';
import type {Tone} from '@/shared/theme/palettes';

export type AttentionGroupName = keyof Attention;

/** In order of urgency. */
export const ATTENTION_GROUP_NAMES: AttentionGroupName[] = [
  'late',
  'unassigned',
  'failed',
  'offline',
];

export const ATTENTION_APPEARANCES: Record<AttentionGroupName, {icon: LucideIcon; tone: Tone}> = {
  late: {icon: Timer, tone: 'danger'},
  unassigned: {icon: UserX, tone: 'warning'},
  failed: {icon: CircleX, tone: 'danger'},
  offline: {icon: WifiOff, tone: 'neutral'},
};

export function countAttentionItems({late, unassigned, failed, offline}: Attention): number {
  return late.count + unassigned.count + failed.count + offline.count;
}
