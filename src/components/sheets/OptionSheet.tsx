import type {ReactNode} from 'react';
import type {Option} from '../../types/options';
import Icon from '../Icon';
import ListRow from '../ListRow';
import BottomSheet from './BottomSheet';
import SheetRows from './SheetRows';

interface Props<Value> {
  isOpen: boolean;
  onClose(): void;
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onSelect(value: NoInfer<Value>): unknown;
  renderLeading?(option: Option<Value>): ReactNode;
}

const OptionSheet = <Value,>({
  options,
  value,
  onSelect,
  renderLeading,
  ...sheetProps
}: Props<Value>): ReactNode => (
  <BottomSheet {...sheetProps}>
    <SheetRows role="radiogroup">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            isSelected={isSelected}
            leading={renderLeading?.(option)}
            trailing={
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'outline'}
              />
            }
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        );
      })}
    </SheetRows>
  </BottomSheet>
);

export default OptionSheet;
