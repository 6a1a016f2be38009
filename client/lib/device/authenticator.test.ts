import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { createAuthenticator } from "./authenticator";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const authenticator = createAuthenticator();

it.each([
  ["NONE", false],
  ["SECRET", true],
  ["BIOMETRIC_STRONG", true],
] as const)("maps the security level %s to isDeviceSecured=%s", async (level, expectedResult) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await authenticator.isDeviceSecured()).toBe(expectedResult);
});

it("authenticates with the passcode as a fallback", async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await authenticator.authenticateOwner("Unlock")).toBe(true);
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ promptMessage: "Unlock", disableDeviceFallback: false }),
  );
});

it.each(["user_cancel", "lockout"] as const)("resolves to false on %s", async (error) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await authenticator.authenticateOwner("Unlock")).toBe(false);
});
