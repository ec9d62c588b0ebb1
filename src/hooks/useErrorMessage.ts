import {useTranslation} from 'react-i18next';
import {getErrorResponse, isConnectionError} from '../api/errors';
import {ErrorCode} from '../api/generated/api.schemas';

/** Returns a function that describes a failed request in the user's language. */
export const useErrorMessage = (): ((error: unknown) => string) => {
  const {t} = useTranslation();

  return error => {
    if (isConnectionError(error)) {
      return t('common.needsConnection');
    }
    const response = getErrorResponse(error);
    if (!response) {
      return t('errors.internal_error');
    }
    // A newer server can send a code that this version of the app doesn't know.
    if (!(response.code in ErrorCode)) {
      return response.detail;
    }
    // This line fails to compile if a code has no translation.
    return t(`errors.${response.code}`, {replace: response.values ?? {}});
  };
};
