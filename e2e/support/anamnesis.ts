import type {Member} from './clinic';
import type {Phone} from './phone';

/** The default dental form's required answers, except `reason` and `allergy`. */
export const OTHER_REQUIRED_ANSWERS = {
  anticoagulant: false,
  medication: false,
  hypertension: false,
  diabetes: false,
  heartDisease: false,
  smoking: 'Never smoked',
  anesthesiaReaction: false,
  gumBleeding: false,
};

/** Returns the new response's id. */
export const requestAnamnesis = async (
  staff: Member,
  {patientId}: Member,
): Promise<string> => (await staff.api.post('/anamnesis', {patientId})).id;

export const getQuestion = ({page}: Phone, text: string) =>
  page.getByRole('group', {name: text});

export const answerReasonAndAllergy = async (phone: Phone) => {
  await getQuestion(phone, 'What brings you')
    .getByRole('textbox')
    .fill('Toothache');
  await getQuestion(phone, 'allergic')
    .getByRole('radio', {name: 'Yes'})
    .click();
  await phone.getField('Allergic to what?').fill('penicillin');
};
