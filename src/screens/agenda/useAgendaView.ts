import {useState} from 'react';
import {useCatalog} from '../../hooks/useCatalog';
import {useToday} from '../../hooks/useNow';
import {useMembership} from '../../state/session';
import type {ScreenProps} from '../../types/navigation';
import type {ProfessionalReference} from './grid/columns';
import {listWeekDates} from './weeks';

export const AGENDA_MODES = ['day', 'week'] as const;
export type AgendaMode = (typeof AGENDA_MODES)[number];

export interface AgendaView {
  mode: AgendaMode;
  today: string;
  date: string;
  /** `date`, or its whole week. */
  dates: string[];
  /** Undefined shows every professional. */
  professional: ProfessionalReference | undefined;
  showsCancelled: boolean;
  setMode(mode: AgendaMode): void;
  setDate(date: string): void;
  setProfessional(professional: ProfessionalReference | undefined): void;
  setShowsCancelled(showsCancelled: boolean): void;
  openDay(date: string): void;
  openWeek(professional: ProfessionalReference): void;
}

/** What the agenda shows. Each mode keeps its own professional. */
export const useAgendaView = ({
  navigation,
  route,
}: ScreenProps<'Agenda'>): AgendaView => {
  const {professionalId} = useMembership();
  const professionals = useCatalog().data?.professionals ?? [];
  const today = useToday();
  const [mode, setMode] = useState<AgendaMode>('day');
  const [dayProfessional, setDayProfessional] =
    useState<ProfessionalReference>();
  const [weekProfessional, setWeekProfessional] =
    useState<ProfessionalReference>();
  const [showsCancelled, setShowsCancelled] = useState(false);

  const isDay = mode === 'day';
  const date = route.params?.date ?? today;
  const defaultProfessional =
    professionals.find(({id}) => id === professionalId) ?? professionals[0];
  const setDate = (value: string): void =>
    navigation.setParams({date: value === today ? undefined : value});

  return {
    mode,
    today,
    date,
    dates: isDay ? [date] : listWeekDates(date),
    professional: isDay
      ? dayProfessional
      : (weekProfessional ?? defaultProfessional),
    showsCancelled,
    setMode,
    setDate,
    setProfessional: professional => {
      setWeekProfessional(professional);
      if (isDay) {
        setDayProfessional(professional);
      }
    },
    setShowsCancelled,
    openDay: value => {
      setDate(value);
      setMode('day');
    },
    openWeek: professional => {
      setWeekProfessional(professional);
      setMode('week');
    },
  };
};
