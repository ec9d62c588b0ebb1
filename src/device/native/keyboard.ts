import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import type {KeyboardComponents} from '../keyboard';

export const keyboard: KeyboardComponents = {
  Provider: KeyboardProvider,
  // Its ref is the ScrollView with one more method, which the ref types cannot express.
  AwareScrollView:
    KeyboardAwareScrollView as KeyboardComponents['AwareScrollView'],
  StickyView: KeyboardStickyView,
  AvoidingView: KeyboardAvoidingView,
};
