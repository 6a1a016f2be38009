import type { StoredValue } from "../fakes/storedValue";

function reviveDate(key: string, value: unknown): unknown {
  return key.endsWith("At") && typeof value === "string" ? new Date(value) : value;
}

export function createLocalStorageValue<T>(key: string): StoredValue<T> {
  return {
    getValue: () => JSON.parse(localStorage.getItem(key) ?? "null", reviveDate),
    setValue: (value) => localStorage.setItem(key, JSON.stringify(value)),
  };
}
