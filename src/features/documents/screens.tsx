import {RootStack} from '@/shared/navigation/RootStack';
import {DocumentViewerScreen} from './ui/DocumentViewerScreen';

export const documentScreens = (
  <RootStack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
);
