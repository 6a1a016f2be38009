import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createShareSheet } from "./shareSheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const { shareFile } = createShareSheet();

it.each([
  ["pdf", "application/pdf", "com.adobe.pdf"],
  ["backup", "application/octet-stream", "public.data"],
  ["jpeg", "image/jpeg", "public.jpeg"],
] as const)("shares a %s as %s", async (kind, mimeType, UTI) => {
  await shareFile({ uri: "file:///a", kind, title: "Export" });

  expect(shareAsync).toHaveBeenLastCalledWith("file:///a", {
    mimeType,
    UTI,
    dialogTitle: "Export",
  });
});

it("maps a native error to shareFailed", async () => {
  jest
    .mocked(shareAsync)
    .mockRejectedValueOnce(new Error("Another share request is being processed"));

  await expect(shareFile({ uri: "file:///a", kind: "pdf", title: "Export" })).rejects.toMatchObject(
    {
      code: "shareFailed",
    },
  );
});

it("offers saveToDirectory only on Android", () => {
  expect(createShareSheet().saveToDirectory !== undefined).toBe(Platform.OS === "android");
});
