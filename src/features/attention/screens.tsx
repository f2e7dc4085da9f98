import {RootStack} from '@/shared/navigation/RootStack';
import {NeedsAttentionScreen} from './ui/NeedsAttentionScreen';

export const attentionScreens = (
  <RootStack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
);
