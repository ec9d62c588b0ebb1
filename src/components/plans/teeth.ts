export type Quadrant = 1 | 2 | 3 | 4;
export type ToothPosition = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;
export type ToothMark = 'planned' | 'completed';
export type ToothMarks = Partial<Record<number, ToothMark>>;

export interface ToothProcedure {
  teeth: number[];
  completedAt?: string | null;
}

/** The upper and the lower arch as the dentist faces them: the patient's right comes first. */
export const ARCHES: Quadrant[][] = [
  [1, 2],
  [4, 3],
];

export const QUADRANT_TEETH: Record<Quadrant, number[]> = {
  1: [18, 17, 16, 15, 14, 13, 12, 11],
  2: [21, 22, 23, 24, 25, 26, 27, 28],
  3: [31, 32, 33, 34, 35, 36, 37, 38],
  4: [48, 47, 46, 45, 44, 43, 42, 41],
};

export const getQuadrant = (tooth: number): Quadrant =>
  Math.floor(tooth / 10) as Quadrant;

export const getToothPosition = (tooth: number): ToothPosition =>
  (tooth % 10) as ToothPosition;

export const toggleTooth = (teeth: number[], tooth: number): number[] =>
  teeth.includes(tooth)
    ? teeth.filter(other => other !== tooth)
    : [...teeth, tooth].sort((left, right) => left - right);

/** A tooth is `completed` only if none of its procedures is pending. */
export const buildToothMarks = (procedures: ToothProcedure[]): ToothMarks => {
  const marks: ToothMarks = {};
  for (const {teeth, completedAt} of procedures) {
    for (const tooth of teeth) {
      marks[tooth] = completedAt ? (marks[tooth] ?? 'completed') : 'planned';
    }
  }
  return marks;
};

export const MARK_STYLES = {
  planned: {tone: 'primary', icon: 'clock-outline'},
  completed: {tone: 'success', icon: 'check'},
} as const;
