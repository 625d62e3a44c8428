import { useCallback, useEffect, useState } from "react";

import { loadRecord, saveRecord, type StoredRecord } from "@/storage/storedRecord";

/**
 * Mirrors an AsyncStorage record in React state; `undefined` until it has been read. The setter
 * applies the value at once and rejects if it could not be stored.
 */
export function useStoredRecord<Value>(
  record: StoredRecord<Value>,
): [Value | undefined, (value: Value) => Promise<void>] {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    void loadRecord(record).then(setValue);
  }, [record]);

  const storeValue = useCallback(
    (nextValue: Value) => {
      setValue(nextValue);
      return saveRecord(record, nextValue);
    },
    [record],
  );

  return [value, storeValue];
}
