import { assertImportableSize, parseExifDateTime } from "./photoImport";

const NOW = new Date(2027, 2, 10);

it.each(["2008:10:22 16:28:39", "2008-10-22T16:28:39+02:00", "2008/10/22 16:28:39\0"])(
  "parses exifDateTime=%j as local time",
  (exifDateTime) => {
    expect(parseExifDateTime(exifDateTime, NOW)).toEqual(new Date(2008, 9, 22, 16, 28, 39));
  },
);

it.each([
  null,
  "",
  "0000:00:00 00:00:00",
  "    :  :     :  :  ",
  "1970:01:01 00:00:00",
  "2027:02:30 10:00:00",
  "2030:01:01 10:00:00",
])("returns null for exifDateTime=%j", (exifDateTime) => {
  expect(parseExifDateTime(exifDateTime, NOW)).toBeNull();
});

it.each([
  [{ width: 4000, height: 199 }, "imageTooSmall"],
  [{ width: 20000, height: 10501 }, "imageTooLarge"],
])("refuses size=%j with %s", (size, code) => {
  expect(() => assertImportableSize(size)).toThrow(expect.objectContaining({ code }));
});

it.each([
  { width: 200, height: 200 },
  { width: 16320, height: 12240 },
])("accepts size=%j", (size) => {
  expect(() => assertImportableSize(size)).not.toThrow();
});
