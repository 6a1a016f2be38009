import { assertImportableSize, getImportDate, parseExifDateTime } from "./photoImport";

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

describe("getImportDate", () => {
  const now = new Date(2027, 2, 10, 9);

  it.each([
    "IMG-20240203-WA0001.jpg",
    "PXL_20240203_101530123.jpg",
    "signal-2024-02-03-101530.jpg",
    "Screenshot_20240203-101530_Photos.png",
    "IMG20240203101530.jpg",
  ])("proposes February 3, 2024 for %s", (fileName) => {
    expect(getImportDate({ exifDateTime: null, fileName }, now)).toEqual({
      takenAt: new Date(2024, 1, 3, 12),
      isDateFromFileName: true,
    });
  });

  it.each([null, "IMG_5195.HEIC", "1000020240.jpg", "IMG-20240231-WA1.jpg", "PXL_20280203.jpg"])(
    "proposes no date for %s",
    (fileName) => {
      expect(getImportDate({ exifDateTime: null, fileName }, now).takenAt).toBeNull();
    },
  );

  it("prefers the EXIF date", () => {
    const file = { exifDateTime: "2020:05:01 10:00:00", fileName: "IMG-20240203-WA0001.jpg" };

    expect(getImportDate(file, now)).toEqual({
      takenAt: new Date(2020, 4, 1, 10),
      isDateFromFileName: false,
    });
  });

  it("dates a file of this morning no later than now", () => {
    expect(getImportDate({ exifDateTime: null, fileName: "20270310.jpg" }, now).takenAt).toEqual(
      now,
    );
  });
});
