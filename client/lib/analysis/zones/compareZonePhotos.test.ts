import { getPointDistance } from "@/lib/geometry/points";
import { zoneMappingSchema, type ZoneComparison } from "@/types/zoneAnalysis";
import { projectSkinPoint, type WideMark, type WideScene } from "@dev/syntheticSkin";
import { buildImage, buildZonePhoto, ZONE_PHOTO_ASPECT_RATIO } from "@tests/builders/zonePhotos";

import { compareZonePhotos, type ZoneComparisonOptions } from "./compareZonePhotos";

const ADDED_MARK: WideMark = { centerMm: [15, -40], diameterMm: 4 };
const BACK: Partial<WideScene> = { tone: "light" };
const LATER_BACK: Partial<WideScene> = { ...BACK, poseSeed: 3, addedMarks: [ADDED_MARK] };

function compareScenes(
  earlier: Partial<WideScene>,
  later: Partial<WideScene>,
  options?: ZoneComparisonOptions,
): Promise<ZoneComparison | null> {
  return compareZonePhotos(buildZonePhoto(earlier), buildZonePhoto(later), options);
}

it.each<Partial<WideScene>>([BACK, { tone: "deep" }, { tone: "deep", bodyPart: "limb" }])(
  "lists only the added mark of %j in another pose, with its position in both photos",
  async (earlier) => {
    const later = { ...earlier, poseSeed: 3, addedMarks: [ADDED_MARK] };
    const [expectedEarlier, expectedLater] = [earlier, later].map((scene) =>
      projectSkinPoint(scene, ZONE_PHOTO_ASPECT_RATIO, ADDED_MARK.centerMm),
    );

    const { newMarks } = (await compareScenes(earlier, later))!;

    expect(newMarks).toHaveLength(1);
    expect(getPointDistance(newMarks[0].position, expectedLater)).toBeLessThan(0.004);
    expect(getPointDistance(newMarks[0].earlierPosition, expectedEarlier)).toBeLessThan(0.004);
  },
);

it("does not list a mark that only the earlier photo has", async () => {
  expect((await compareScenes(LATER_BACK, BACK))?.newMarks).toEqual([]);
});

it("does not align another person's back before the same wall", async () => {
  expect(await compareScenes(BACK, { ...BACK, seed: 2, poseSeed: 1 })).toBeNull();
});

it.each([1, 200])("does not align blank images of %d px", async (sizePx) => {
  const image = buildImage(sizePx, () => [0, 0, 0]);

  expect(await compareZonePhotos(image, image)).toBeNull();
});

it("gives a mapping that survives JSON", async () => {
  const { mapping } = (await compareScenes(BACK, LATER_BACK))!;

  expect(zoneMappingSchema.parse(JSON.parse(JSON.stringify(mapping)))).toEqual(mapping);
});

it("reports progress that rises to 1", async () => {
  const fractions: number[] = [];

  await compareScenes(BACK, LATER_BACK, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it("rejects when it is aborted midway", async () => {
  const controller = new AbortController();

  const result = compareScenes(BACK, LATER_BACK, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow("aborted");
});
