import type {FC} from 'react';
import {type Control, useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_SHORT_TEXT_LENGTH} from '../../../api/limits';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import TextField from '../../../components/form/TextField';
import IconButton from '../../../components/IconButton';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import {EMPTY_MEDICINE, type NoteValues} from './noteValues';

const MAX_MEDICINE_COUNT = 30;

const MedicineFields: FC<{control: Control<NoteValues>}> = ({control}) => {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name: 'medicines'});

  return (
    <>
      {fields.map(({id}, index) => (
        <Card key={id}>
          <Row>
            <Column fills>
              <AppText role="heading" variant="heading">
                {t('documents.medicine.heading', {number: index + 1})}
              </AppText>
            </Column>
            {fields.length > 1 && (
              <IconButton
                icon="trash-can-outline"
                color="secondaryText"
                label={t('documents.medicine.remove', {number: index + 1})}
                onPress={() => remove(index)}
              />
            )}
          </Row>
          <TextField
            control={control}
            name={`medicines.${index}.name`}
            icon="pill"
            label={t('documents.medicine.name')}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            autoCorrect={false}
            isRequired
          />
          <TextField
            control={control}
            name={`medicines.${index}.dose`}
            icon="beaker-outline"
            label={t('documents.medicine.dose')}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            isRequired
          />
          <TextField
            control={control}
            name={`medicines.${index}.directions`}
            label={t('documents.medicine.directions')}
            multiline
            isRequired
          />
        </Card>
      ))}
      {fields.length < MAX_MEDICINE_COUNT && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('documents.medicine.add')}
          onPress={() => append(EMPTY_MEDICINE)}
        />
      )}
    </>
  );
};

export default MedicineFields;
