import {FORM_SCREEN_OPTIONS, RootStack} from '@/shared/navigation/RootStack';
import {NewMessageScreen} from './ui/NewMessageScreen';
import {PhotoViewerScreen} from './ui/PhotoViewerScreen';
import {ThreadScreen} from './ui/ThreadScreen';

export const chatScreens = (
  <>
    <RootStack.Screen name="Thread" component={ThreadScreen} />
    <RootStack.Screen
      name="NewMessage"
      component={NewMessageScreen}
      options={FORM_SCREEN_OPTIONS}
    />
    <RootStack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{animation: 'fade'}}
    />
  </>
);
