export type AppErrorCode =
  | "storageFull"
  | "fileMissing"
  | "recordMissing"
  | "recordChanged"
  | "recordDamaged"
  | "databaseUnreadable"
  | "databaseEmpty"
  | "databaseTooNew"
  | "imageTooSmall"
  | "imageTooLarge"
  | "imageUnreadable"
  | "photoDuplicate"
  | "dateInFuture"
  | "cameraFailed"
  | "storeUnavailable"
  | "purchaseCancelled"
  | "purchaseRefused"
  | "reportTooLarge"
  | "printFailed"
  | "shareFailed"
  | "recoveryKeyMalformed"
  | "backupWrongKey"
  | "backupNotRecognized"
  | "backupTooNew"
  | "backupTruncated"
  | "backupAltered"
  | "backupRecordTooLarge"
  | "cancelled";

/** An expected failure. `message` is for developers; `getErrorText` maps `code` to user text. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
