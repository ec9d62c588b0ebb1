import type {ErrorCode} from '../../../api/generated/api.schemas';
import {type Disclosure, useDisclosure} from '../../../hooks/useDisclosure';

interface TimeRejections {
  /** A request that is sent while this is open sets `allowOutsideHours`. */
  outsideHoursPrompt: Disclosure;
  onRejection: Partial<Record<ErrorCode, (message: string) => void>>;
}

/** Handles the server's rejections of an appointment's time. `overlapMessage` is for a taken one. */
export const useTimeRejections = (
  showError: (message: string) => void,
  overlapMessage: string,
): TimeRejections => {
  const outsideHoursPrompt = useDisclosure();

  const reportRejection = (message: string): void => {
    outsideHoursPrompt.close();
    showError(message);
  };

  return {
    outsideHoursPrompt,
    onRejection: {
      outside_working_hours: outsideHoursPrompt.open,
      slot_unavailable: () => reportRejection(overlapMessage),
      patient_unavailable: reportRejection,
      time_blocked: reportRejection,
      start_in_past: reportRejection,
    },
  };
};
