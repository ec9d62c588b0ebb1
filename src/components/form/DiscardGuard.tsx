import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {Keyboard} from 'react-native';
import DiscardSheet from '../sheets/DiscardSheet';

/** Asks before the back button or swipe closes a screen that has unsaved input. */
const DiscardGuard: FC<{hasUnsavedInput: boolean}> = ({hasUnsavedInput}) => {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] =
    useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({data}) => {
    Keyboard.dismiss();
    setPreventedAction(data.action);
  });

  return (
    preventedAction && (
      <DiscardSheet
        isOpen
        onClose={() => setPreventedAction(null)}
        onConfirm={() => navigation.dispatch(preventedAction)}
      />
    )
  );
};

export default DiscardGuard;
