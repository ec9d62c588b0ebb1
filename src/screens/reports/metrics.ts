import type {
  MonthlyReportRead,
  ReportFigures,
} from '../../api/generated/api.schemas';

export type MetricUnit = 'money' | 'rate' | 'minutes' | 'count';

interface Metric {
  unit: MetricUnit;
  isHigherBetter: boolean;
  getValue(figures: ReportFigures): number | null;
}

export const METRICS = {
  received: {
    unit: 'money',
    isHigherBetter: true,
    getValue: figures => Number(figures.receivedAmount),
  },
  overdue: {
    unit: 'money',
    isHigherBetter: false,
    getValue: figures => Number(figures.overdue.totalAmount),
  },
  occupancy: {
    unit: 'rate',
    isHigherBetter: true,
    getValue: figures => figures.occupancyRate,
  },
  noShows: {
    unit: 'rate',
    isHigherBetter: false,
    getValue: figures => figures.noShowRate,
  },
  quoteAcceptance: {
    unit: 'rate',
    isHigherBetter: true,
    getValue: figures => figures.quoteAcceptanceRate,
  },
  averageWait: {
    unit: 'minutes',
    isHigherBetter: false,
    getValue: figures => figures.averageWaitMinutes,
  },
  newPatients: {
    unit: 'count',
    isHigherBetter: true,
    getValue: figures => figures.newPatientCount,
  },
} satisfies Record<string, Metric>;

export type MetricName = keyof typeof METRICS;

/**
 * Returns the rounded change: a percentage for money, percentage points for a rate, and otherwise
 * the difference. It is null if the two values cannot be compared.
 */
export const computeChange = (
  unit: MetricUnit,
  current: number | null,
  previous: number | null,
): number | null => {
  if (current === null || previous === null) {
    return null;
  }
  const difference = current - previous;
  if (unit === 'money') {
    return previous === 0 ? null : Math.round((difference / previous) * 100);
  }
  return Math.round(unit === 'rate' ? difference * 100 : difference);
};

export const isReportEmpty = (report: MonthlyReportRead): boolean =>
  Object.values(METRICS).every(metric => !metric.getValue(report.current)) &&
  report.receivedByMonth.every(({amount}) => Number(amount) === 0);
