import { mapDiskFullError } from "./storageErrors";

it.each([
  "java.io.IOException: write failed: ENOSPC (No space left on device)",
  "Unable to write to a file handle: No space left on device",
  "Error Domain=NSCocoaErrorDomain Code=640",
  "You can’t save the file “a.jpg” because the volume “User” is out of space.",
  "The file couldn’t be saved because there isn’t enough space.",
  "Error code 13: database or disk is full",
])("maps %j to storageFull", async (message) => {
  const cause = new Error(message);

  await expect(mapDiskFullError(() => Promise.reject(cause))).rejects.toMatchObject({
    code: "storageFull",
    cause,
  });
});

it("rethrows any other error unchanged", async () => {
  const error = new Error("FOREIGN KEY constraint failed");

  await expect(mapDiskFullError(() => Promise.reject(error))).rejects.toBe(error);
});
