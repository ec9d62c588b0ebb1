import type {FC} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../components/AppText';
import TextField from '../../../components/form/TextField';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import {VITAL_SIGNS} from '../vitalSigns';
import type {NoteValues} from './noteValues';

const INTEGER_PATTERN = /^\s*\d*\s*$/;
const DECIMAL_PATTERN = /^\s*(\d+([.,]\d+)?)?\s*$/;
const MIN_FIELD_WIDTH = 140;

const VitalSignFields: FC<{control: Control<NoteValues>}> = ({control}) => {
  const {t} = useTranslation();
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('documents.note.optionalVitalSigns')}
      </AppText>
      <Row wraps style={styles.grid}>
        {VITAL_SIGNS.map(({name, unit, isDecimal}) => (
          <View key={name} style={[styles.field, {flexBasis}]}>
            <TextField
              control={control}
              name={`vitalSigns.${name}`}
              label={t(`documents.vitalSigns.${name}`)}
              inputMode={isDecimal ? 'decimal' : 'numeric'}
              maxLength={6}
              trailing={
                <AppText variant="caption" color="secondaryText">
                  {unit}
                </AppText>
              }
              rules={{
                pattern: isDecimal
                  ? {
                      value: DECIMAL_PATTERN,
                      message: t('documents.note.invalidDecimal'),
                    }
                  : {
                      value: INTEGER_PATTERN,
                      message: t('documents.note.invalidInteger'),
                    },
              }}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1},
});

export default VitalSignFields;
