import {type FC, useState} from 'react';
import {type Control, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import FieldMessage from '../../../components/form/FieldMessage';
import {useChoiceField} from '../../../components/form/useChoiceField';
import Column from '../../../components/layout/Column';
import RowGroup from '../../../components/layout/RowGroup';
import {useToothLabels} from '../../../components/plans/useToothLabels';
import {sizes, spacing} from '../../../theme/tokens';
import {joinDetails} from '../../../utils/text';
import PlanItemRow, {type ItemValues} from '../PlanItemRow';
import ItemSheet from './ItemSheet';
import type {PlanValues} from './planValues';

const MAX_ITEM_COUNT = 200;
const ITEM_FIELD_NAMES = [
  'procedure',
  'teeth',
  'qty',
  'unitPrice',
  'description',
] as const;

interface Props {
  control: Control<PlanValues>;
  newItemTeeth: number[];
  onItemAdded(): void;
}

/** The plan's items, each of which is edited in a sheet. */
const ItemsField: FC<Props> = ({control, newItemTeeth, onItemAdded}) => {
  const {t} = useTranslation();
  const {formatTeeth} = useToothLabels();
  const {errors} = useFormState({control, name: 'items'});
  const {
    value: items,
    onChange,
    error,
    attachView,
  } = useChoiceField({
    control,
    name: 'items',
    rules: {validate: ({length}) => length > 0 || t('errors.plan_empty')},
  });
  // The index after the last item stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  const spliceItems = (index: number, ...replacements: ItemValues[]): void => {
    onChange([
      ...items.slice(0, index),
      ...replacements,
      ...items.slice(index + 1),
    ]);
    setEditedIndex(null);
    if (index === items.length) {
      onItemAdded();
    }
  };

  const itemErrors = items.flatMap(({procedure}, index) =>
    ITEM_FIELD_NAMES.flatMap(name => {
      const message = errors.items?.[index]?.[name]?.message;
      return message
        ? [`${joinDetails(procedure, t(`plans.item.${name}`))}: ${message}`]
        : [];
    }),
  );

  return (
    <Column ref={attachView} collapsable={false} gap="sm">
      <RowGroup>
        {items.map((item, index) => (
          <PlanItemRow
            key={index}
            item={item}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {items.length < MAX_ITEM_COUNT && (
          <Button
            variant="text"
            icon="plus"
            label={joinDetails(t('plans.item.add'), formatTeeth(newItemTeeth))}
            onPress={() => setEditedIndex(items.length)}
            style={styles.addButton}
          />
        )}
      </RowGroup>
      <FieldMessage
        error={error ?? itemErrors[0]}
        hint={
          items.length < MAX_ITEM_COUNT
            ? undefined
            : t('plans.editor.itemLimit', {maximum: MAX_ITEM_COUNT})
        }
      />
      {editedIndex !== null && (
        <ItemSheet
          item={items[editedIndex]}
          newItemTeeth={newItemTeeth}
          onSave={item => spliceItems(editedIndex, item)}
          onRemove={() => spliceItems(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  addButton: {
    minHeight: sizes.button,
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
  },
});

export default ItemsField;
