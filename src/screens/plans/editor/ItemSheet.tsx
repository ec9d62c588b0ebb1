import type {FC} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {ServiceRead} from '../../../api/generated/api.schemas';
import {MAX_SHORT_TEXT_LENGTH} from '../../../api/limits';
import Button from '../../../components/Button';
import AmountField from '../../../components/form/AmountField';
import TextField from '../../../components/form/TextField';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import TeethField from '../../../components/plans/TeethField';
import BottomSheet from '../../../components/sheets/BottomSheet';
import DiscardSheet from '../../../components/sheets/DiscardSheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatter} from '../../../hooks/useFormatter';
import {parseAmount} from '../../../utils/money';
import CountField from '../CountField';
import type {ItemValues} from '../PlanItemRow';
import ServiceSuggestions from './ServiceSuggestions';

const MAX_QUANTITY = 9999;
const MIN_QUANTITY_WIDTH = 104;
const MIN_PRICE_WIDTH = 168;

interface Props {
  /** Undefined for a new item. */
  item: ItemValues | undefined;
  newItemTeeth: number[];
  onSave(item: ItemValues): void;
  onRemove(): void;
  onClose(): void;
}

/** The form of one plan item. Open while it is mounted. */
const ItemSheet: FC<Props> = ({
  item,
  newItemTeeth,
  onSave,
  onRemove,
  onClose,
}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const {fontScale} = useWindowDimensions();
  const discardSheet = useDisclosure();
  const {
    control,
    formState: {isDirty},
    handleSubmit,
    setFocus,
    setValue,
  } = useForm({
    defaultValues: {
      procedure: item?.procedure ?? '',
      teeth: item?.teeth ?? newItemTeeth,
      description: item?.description ?? '',
      qty: String(item?.qty ?? Math.max(newItemTeeth.length, 1)),
      unitPrice: item ? formatMoney(item.unitPrice) : '',
    },
  });
  const procedure = useWatch({control, name: 'procedure'});

  const applyService = ({name, price}: ServiceRead): void => {
    const options = {shouldDirty: true, shouldValidate: true};
    setValue('procedure', name, options);
    if (price !== null) {
      setValue('unitPrice', formatMoney(price), options);
    }
  };

  const submitForm = handleSubmit(values => {
    const unitPrice = parseAmount(values.unitPrice);
    if (unitPrice !== null) {
      onSave({...values, qty: Number(values.qty), unitPrice});
    }
  });

  return (
    <>
      <BottomSheet
        isOpen
        onClose={isDirty ? discardSheet.open : onClose}
        title={t(item ? 'plans.item.edit' : 'plans.item.add')}
        footer={<Button label={t('plans.item.save')} onPress={submitForm} />}>
        <Column gap="sm">
          <TextField
            control={control}
            name="procedure"
            label={t('plans.item.procedure')}
            icon="medical-bag"
            isRequired
            maxLength={MAX_SHORT_TEXT_LENGTH}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('unitPrice')}
          />
          <ServiceSuggestions text={procedure} onSelect={applyService} />
        </Column>
        <Row gap="md" wraps style={styles.amounts}>
          <Column
            style={[styles.field, {flexBasis: MIN_QUANTITY_WIDTH * fontScale}]}>
            <CountField
              control={control}
              name="qty"
              label={t('plans.item.qty')}
              maximum={MAX_QUANTITY}
            />
          </Column>
          <Column
            style={[styles.field, {flexBasis: MIN_PRICE_WIDTH * fontScale}]}>
            <AmountField
              control={control}
              name="unitPrice"
              label={t('plans.item.unitPrice')}
              isRequired
              allowsZero
              selectTextOnFocus
            />
          </Column>
        </Row>
        <TeethField control={control} name="teeth" />
        <TextField
          control={control}
          name="description"
          label={t('plans.item.description')}
          icon="text"
          maxLength={MAX_SHORT_TEXT_LENGTH}
          enterKeyHint="done"
        />
        {item && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={t('plans.item.remove')}
            onPress={onRemove}
          />
        )}
      </BottomSheet>
      <DiscardSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={onClose}
      />
    </>
  );
};

const styles = StyleSheet.create({
  amounts: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1},
});

export default ItemSheet;
