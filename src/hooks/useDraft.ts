import {useCallback, useEffect, useState} from 'react';
import {useDevice} from '../context/DeviceContext';
import {getDraftKey} from '../state/localData';
import {useMembership} from '../state/session';

export interface Draft<Value> {
  /** The draft that was stored at mount: undefined while loading, null if there was none. */
  storedValue: Value | null | undefined;
  saveDraft(value: Value): Promise<void>;
  deleteDraft(): Promise<void>;
}

/** Unsent input of the active membership. It survives a restart and an expired AuthSession. */
export const useDraft = <Value>(name: string): Draft<Value> => {
  const {keyValueStorage} = useDevice();
  const key = getDraftKey(useMembership(), name);
  const [loaded, setLoaded] = useState<{key: string; value: Value | null}>();

  useEffect(() => {
    keyValueStorage
      .getItem(key)
      .then(text => setLoaded({key, value: JSON.parse(text ?? 'null')}));
  }, [keyValueStorage, key]);

  const saveDraft = useCallback(
    (value: Value) => keyValueStorage.setItem(key, JSON.stringify(value)),
    [keyValueStorage, key],
  );
  const deleteDraft = useCallback(
    () => keyValueStorage.removeItem(key),
    [keyValueStorage, key],
  );

  return {
    storedValue: loaded?.key === key ? loaded.value : undefined,
    saveDraft,
    deleteDraft,
  };
};
