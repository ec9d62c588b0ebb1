import type {
  DocumentUpdate,
  Medicine,
} from '../../../api/generated/api.schemas';
import {VITAL_SIGNS, type VitalSignName} from '../vitalSigns';

export interface NoteValues {
  /** Generated in the app for a new note, and kept in its draft, so that no retry duplicates it. */
  id: string;
  title: string;
  body: string;
  /** As typed, with a decimal point or comma. */
  vitalSigns: Partial<Record<VitalSignName, string>>;
  medicines: Medicine[];
}

export const EMPTY_MEDICINE: Medicine = {name: '', dose: '', directions: ''};

export const convertToValues = (
  content: DocumentUpdate & {id: string},
): NoteValues => ({
  id: content.id,
  title: content.title ?? '',
  body: content.body ?? '',
  vitalSigns: Object.fromEntries(
    VITAL_SIGNS.map(({name}) => [
      name,
      String(content.vitalSigns?.[name] ?? ''),
    ]),
  ),
  medicines: content.medicines ?? [],
});

export const convertToContent = (values: NoteValues): DocumentUpdate => {
  const measurements = Object.entries(values.vitalSigns)
    .filter(([, text]) => text.trim())
    .map(([name, text]) => [name, Number(text.replace(',', '.'))]);
  const medicines = values.medicines.map(({name, dose, directions}) => ({
    name: name.trim(),
    dose: dose.trim(),
    directions: directions.trim(),
  }));
  return {
    title: values.title.trim(),
    body: values.body.trim() || null,
    vitalSigns:
      measurements.length > 0 ? Object.fromEntries(measurements) : null,
    medicines: medicines.length > 0 ? medicines : null,
  };
};
