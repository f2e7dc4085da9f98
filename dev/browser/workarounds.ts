import {TextInput} from 'react-native';

// BottomSheetTextInput calls this method, which react-native-web has under an older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// It also resolves its node handle through this method, and warns if there is none.
for (const prototype of [HTMLInputElement.prototype, HTMLTextAreaElement.prototype]) {
  Object.assign(prototype, {
    getScrollableNode() {
      return this;
    },
  });
}
