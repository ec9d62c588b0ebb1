import {NavigationContext} from '@react-navigation/native';
import {type FC, use} from 'react';
import {Portal} from 'react-native-paper';
import SheetOverlay from './SheetOverlay';
import SheetPanel, {type SheetPanelProps} from './SheetPanel';

interface Props extends SheetPanelProps {
  isOpen: boolean;
  onClose(): void;
}

/** Its children are mounted only while it is open. */
const BottomSheet: FC<Props> = ({isOpen, onClose, ...panelProps}) => {
  // A Portal renders outside the screen, so the screen's navigation is passed on.
  const navigation = use(NavigationContext);
  if (!isOpen) {
    return null;
  }
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <SheetOverlay label={panelProps.title} onClose={onClose}>
          <SheetPanel {...panelProps} />
        </SheetOverlay>
      </NavigationContext>
    </Portal>
  );
};

export default BottomSheet;
