import type {ReactNode} from 'react';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import type {Option} from '../../types/options';

interface Props<Value> {
  title: string;
  /** The label of the empty selection, which accepts every option. */
  anyLabel: string;
  options: Option<Value>[];
  values: Value[];
  onChange(values: NoInfer<Value>[]): void;
}

const PreferenceCard = <Value,>({
  title,
  anyLabel,
  options,
  values,
  onChange,
}: Props<Value>): ReactNode => {
  const toggleValue = (value: Value): void =>
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );

  return (
    <Card>
      <AppText variant="heading">{title}</AppText>
      <Row wraps>
        <Chip
          role="checkbox"
          label={anyLabel}
          isSelected={values.length === 0}
          onPress={() => onChange([])}
        />
        {options.map(({value, label}) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </Row>
    </Card>
  );
};

export default PreferenceCard;
