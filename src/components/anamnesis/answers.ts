import type {AnamnesisRead} from '../../api/generated/api.schemas';

export type Answers = AnamnesisRead['answers'];
export type Answer = Answers[string];

/** "No" is an answer, and blank text is not. */
export const isAnswered = (answer: Answer | undefined): boolean =>
  typeof answer === 'boolean' || Boolean(answer?.trim());

export const getTextAnswer = (answers: Answers, key: string | null): string => {
  const answer = key && answers[key];
  return typeof answer === 'string' ? answer : '';
};
