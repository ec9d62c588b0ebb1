import type {
  DocumentUpdate,
  Medicine,
} from '../../../api/generated/api.schemas';
import {VITAL_SIGNS, type VitalSignName} from '../vitalSigns';

export interface NoteValues {
  title: string;
  body: string;
  /** As typed, with a decimal point or comma. */
  vitalSigns: Partial<Record<VitalSignName, string>>;
  medicines: Medicine[];
}

/** Unsent input. `documentId` is the id under which the server stores it. */
export interface NoteDraft {
  documentId: string;
  values: NoteValues;
}

export const EMPTY_MEDICINE: Medicine = {name: '', dose: '', directions: ''};

export const convertToValues = (content: DocumentUpdate): NoteValues => ({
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
  return {
    title: values.title,
    body: values.body.trim() || null,
    vitalSigns:
      measurements.length > 0 ? Object.fromEntries(measurements) : null,
    medicines: values.medicines.length > 0 ? values.medicines : null,
  };
};
