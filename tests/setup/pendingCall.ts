/** A promise that stands for a native call in progress, and the function that ends it. */
export function createPendingCall<Result = void>() {
  let finishCall!: (result: Result) => void;
  const promise = new Promise<Result>((resolve) => (finishCall = resolve));
  return { promise, finishCall };
}
