import type {ComponentType, PropsWithChildren, ReactNode, Ref} from 'react';
import type {ScrollView, ScrollViewProps, ViewProps} from 'react-native';

interface KeyboardAwareScrollViewProps extends ScrollViewProps {
  ref: Ref<ScrollView>;
  /** The distance to keep between the focused input and the keyboard. */
  bottomOffset: number;
}

export interface KeyboardComponents {
  Provider: ComponentType<{children: ReactNode}>;
  /** Scrolls the focused input above the keyboard. */
  AwareScrollView: ComponentType<KeyboardAwareScrollViewProps>;
  /** Moves up with the keyboard, less `offset.opened`. */
  StickyView: ComponentType<PropsWithChildren<{offset: {opened: number}}>>;
  /** Shrinks by the keyboard's height. */
  AvoidingView: ComponentType<ViewProps & {behavior: 'padding'}>;
}
