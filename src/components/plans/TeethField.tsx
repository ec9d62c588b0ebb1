import {type ReactNode, useState} from 'react';
import type {FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useMembership} from '../../state/session';
import type {FieldProps} from '../form/fieldProps';
import PickerInput from '../form/PickerInput';
import {useChoiceField} from '../form/useChoiceField';
import Column from '../layout/Column';
import {toggleTooth} from './teeth';
import ToothChart from './ToothChart';

/** Holds FDI tooth numbers. The chart is collapsed until the field is pressed. */
const TeethField = <Values extends FieldValues, Name extends FieldPath<Values>>(
  fieldProps: Pick<FieldProps<Values, Name>, 'control' | 'name'>,
): ReactNode => {
  const {t} = useTranslation();
  const {platform} = useMembership().clinic;
  const {value, onChange, error, attachView} = useChoiceField(fieldProps);
  const [isExpanded, setIsExpanded] = useState(false);
  const teeth: number[] = value;

  return (
    <Column gap="md">
      <PickerInput
        ref={attachView}
        label={t(`plans.teeth.field.${platform}`)}
        icon={platform === 'dental' ? 'tooth-outline' : 'view-grid-outline'}
        text={teeth.join(', ')}
        error={error}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ToothChart
          procedures={[{teeth}]}
          selectedTeeth={teeth}
          onPressTooth={tooth => onChange(toggleTooth(teeth, tooth))}
          hint={t('plans.teeth.pickHint')}
          hasLegend={false}
        />
      )}
    </Column>
  );
};

export default TeethField;
