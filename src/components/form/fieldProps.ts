import type {
  Control,
  FieldPath,
  FieldValues,
  UseControllerProps,
} from 'react-hook-form';

export interface FieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> {
  control: Control<Values>;
  name: Name;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  isRequired?: boolean;
  rules?: UseControllerProps<Values, Name>['rules'];
}
