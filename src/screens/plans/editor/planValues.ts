import {getErrorCode} from '../../../api/errors';
import type {PlanContent, PlanRead} from '../../../api/generated/api.schemas';
import {createPlan, updatePlan} from '../../../api/generated/plans';
import type {ItemValues} from '../PlanItemRow';

export const MAX_TEXT_LENGTH = 200;

export interface PlanValues {
  /** Generated in the app for a new plan, and kept in its draft, so that no retry duplicates it. */
  id: string;
  title: string;
  items: ItemValues[];
}

export const getPlanValues = ({id, title, items}: PlanRead): PlanValues => ({
  id,
  // A default title keeps following the first procedure.
  title: title === items[0]?.procedure ? '' : title,
  items: items.map(({procedure, teeth, description, qty, unitPrice}) => ({
    procedure,
    teeth,
    description,
    qty,
    unitPrice,
  })),
});

const getPlanContent = ({title, items}: PlanValues): PlanContent => ({
  title: title.trim() || null,
  items,
});

export const saveStoredPlan = (values: PlanValues): Promise<PlanRead> =>
  updatePlan(values.id, getPlanContent(values));

/** An earlier attempt may have stored other content, so an update follows the create request. */
export const saveNewPlan = async (
  appointmentId: string,
  values: PlanValues,
): Promise<PlanRead> => {
  try {
    await createPlan({id: values.id, appointmentId, ...getPlanContent(values)});
  } catch (error) {
    if (getErrorCode(error) !== 'id_conflict') {
      throw error;
    }
  }
  return saveStoredPlan(values);
};
