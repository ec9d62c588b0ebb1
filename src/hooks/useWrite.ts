import {onlineManager, useQueryClient} from '@tanstack/react-query';
import {isCancel} from 'axios';
import {useRef, useState} from 'react';
import {
  type FieldValues,
  get,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {getErrorResponse} from '../api/errors';
import type {ErrorCode, ErrorResponse} from '../api/generated/api.schemas';
import {invalidateAllQueries} from '../api/invalidation';
import {getRequestScope} from '../api/sendRequest';
import {showToast} from '../utils/toast';
import {useErrorMessage} from './useErrorMessage';

interface WriteOptions<Result, Variables, Values extends FieldValues> {
  successMessage?: string;
  onSuccess?(result: Result, variables: Variables): unknown;
  /** Handlers that replace the error toast for particular codes. */
  onRejection?: Partial<
    Record<
      ErrorCode,
      (message: string, response: ErrorResponse, variables: Variables) => void
    >
  >;
  /** A rejection that names one of this form's fields is shown under that field. */
  form?: UseFormReturn<Values>;
}

export interface Write<Variables> {
  /** Resolves to whether the write succeeded, and never rejects. */
  submit(variables: Variables): Promise<boolean>;
  /** True from `submit` until it fails, or the screen's data has been refetched. */
  isPending: boolean;
  /** The `id` for a create request. It stays the same until the server has stored it. */
  requestId: string;
}

/** Gives a generated mutation the behaviour that every write in the app has. */
export const useWrite = <Result, Variables, Values extends FieldValues>(
  mutation: {mutateAsync(variables: Variables): Promise<Result>},
  options: WriteOptions<NoInfer<Result>, NoInfer<Variables>, Values> = {},
): Write<Variables> => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const [isPending, setIsPending] = useState(false);
  const [requestId, setRequestId] = useState(() => uuid.v4());
  // A second tap can arrive before `isPending` has rendered.
  const isSubmitting = useRef(false);

  const reportError = (error: unknown, variables: Variables): void => {
    const {form, onRejection} = options;
    const message = getErrorMessage(error);
    const response = getErrorResponse(error);
    const handleRejection = response && onRejection?.[response.code];
    if (response?.code === 'id_conflict') {
      setRequestId(uuid.v4());
    }
    if (handleRejection) {
      handleRejection(message, response, variables);
    } else if (
      form &&
      response?.field &&
      get(form.getValues(), response.field) !== undefined
    ) {
      form.setError(
        response.field as Path<Values>,
        {message},
        {shouldFocus: true},
      );
    } else {
      showToast('error', message);
    }
  };

  const sendMutation = async (variables: Variables): Promise<boolean> => {
    // An outcome that arrives after a switch of user or membership is not shown.
    const scope = getRequestScope();
    try {
      const result = await mutation.mutateAsync(variables);
      if (scope !== getRequestScope()) {
        return false;
      }
      setRequestId(uuid.v4());
      if (options.successMessage) {
        showToast('success', options.successMessage);
      }
      await options.onSuccess?.(result, variables);
      return true;
    } catch (error) {
      if (scope === getRequestScope() && !isCancel(error)) {
        reportError(error, variables);
      }
      return false;
    }
  };

  const submit = async (variables: Variables): Promise<boolean> => {
    if (isSubmitting.current) {
      return false;
    }
    if (!onlineManager.isOnline()) {
      showToast('error', t('common.needsConnection'));
      return false;
    }
    isSubmitting.current = true;
    setIsPending(true);
    const isSuccess = await sendMutation(variables);
    // A write can change any list, and a rejection usually means that the data is stale.
    const refetch = invalidateAllQueries(queryClient);
    // After a rejection, the user's corrected attempt must not be taken for a second tap.
    if (isSuccess) {
      await refetch;
    }
    isSubmitting.current = false;
    setIsPending(false);
    return isSuccess;
  };

  return {submit, isPending, requestId};
};
