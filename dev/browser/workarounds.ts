import {TextInput} from 'react-native';

// BottomSheetTextInput calls this method, which react-native-web has under an older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
