import type {PlanContent, PlanRead} from '../../../api/generated/api.schemas';
import {createPlan, updatePlan} from '../../../api/generated/plans';
import {upsertRow} from '../../../api/upsertRow';
import type {ItemValues} from '../PlanItemRow';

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

export const saveNewPlan = (
  appointmentId: string,
  values: PlanValues,
): Promise<PlanRead> =>
  upsertRow({
    content: values,
    getContent: getPlanValues,
    createRow: () =>
      createPlan({id: values.id, appointmentId, ...getPlanContent(values)}),
    updateRow: () => saveStoredPlan(values),
  });
