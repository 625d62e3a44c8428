import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ZodType } from "zod";

/** One JSON value in AsyncStorage. */
export interface StoredRecord<Value> {
  key: string;
  /** Must accept any input: `.catch()` supplies the default for a missing or unreadable value. */
  schema: ZodType<Value>;
}

export async function loadRecord<Value>({ key, schema }: StoredRecord<Value>): Promise<Value> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? "null"));
  } catch {
    return schema.parse(null);
  }
}

export function saveRecord<Value>({ key }: StoredRecord<Value>, value: Value): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
