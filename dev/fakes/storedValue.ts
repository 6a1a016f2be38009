/** State that the phone keeps outside the app. The browser preview backs it with localStorage. */
export interface StoredValue<T> {
  getValue(): T | null;
  setValue(value: T | null): void;
}

export function createMemoryValue<T>(): StoredValue<T> {
  let currentValue: T | null = null;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
    },
  };
}
