import type { PermissionStatus } from "@/types/services";

export interface FakePermission {
  status: PermissionStatus;
  /** The user's answer to the system prompt, which appears only while `status` is undetermined. */
  promptResult: "granted" | "denied";
  promptCount: number;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: "undetermined",
    promptResult: "granted",
    promptCount: 0,
    getPermission: async () => permission.status,
    async requestPermission() {
      if (permission.status === "undetermined") {
        permission.promptCount += 1;
        permission.status = permission.promptResult;
      }
      return permission.status;
    },
  };
  return permission;
}
