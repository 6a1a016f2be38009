import { createTestServices, TEST_NOW } from "./createTestServices";

const GRAY_PIXELS = { width: 8, height: 4, data: new Uint8Array(8 * 4 * 4).fill(200) };

it("keeps rows across exportBytes and importBytes", async () => {
  const source = createTestServices().database;
  const target = createTestServices().database;
  await source.executeScript("CREATE TABLE item (name TEXT); INSERT INTO item VALUES ('a')");

  target.importBytes(await source.exportBytes());

  expect(await target.queryRows("SELECT name FROM item")).toEqual([{ name: "a" }]);
});

it("rejects SQL writes on a full disk", async () => {
  const { database, disk } = createTestServices();
  disk.isFull = true;

  await expect(database.executeScript("CREATE TABLE item (name TEXT)")).rejects.toMatchObject({
    code: "storageFull",
  });
});

it("rotates, crops and resizes an image in that order", async () => {
  const { imageProcessor } = createTestServices();

  const image = await imageProcessor.transformImage(imageProcessor.createImage(GRAY_PIXELS), {
    rotationDegrees: 90,
    crop: { x: 0, y: 2, width: 4, height: 6 },
    outputWidth: 2,
  });

  expect(image).toMatchObject({ width: 2, height: 3 });
});

it("loads a JPEG from the file store", async () => {
  const { fileStore, imageProcessor } = createTestServices();
  const jpeg = await imageProcessor.encodeJpeg(imageProcessor.createImage(GRAY_PIXELS), 0.9);
  await fileStore.writeFile("photos/a.jpg", jpeg);

  const image = await imageProcessor.loadImage(fileStore.getUri("photos/a.jpg"));

  expect(image).toMatchObject({ width: 8, height: 4 });
});

it("rejects the use of a released image", async () => {
  const { imageProcessor } = createTestServices();
  const image = imageProcessor.createImage(GRAY_PIXELS);
  image.releaseMemory();

  await expect(imageProcessor.encodeJpeg(image, 0.9)).rejects.toThrow("image was released");
});

it("rejects a reminder that is not in the future", async () => {
  const { reminderScheduler } = createTestServices();

  await expect(
    reminderScheduler.scheduleReminder({ spotId: "a", fireAt: TEST_NOW }),
  ).rejects.toThrow("fireAt must be in the future");
});
