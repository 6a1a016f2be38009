import { renderSkin } from "@dev/syntheticSkin";
import { buildDetectedPhoto, warpImage } from "@tests/builders/skinPhotos";
import sharp from "sharp";

import { THUMBNAIL_SIZE_PX } from "@/constants/thresholds";
import { getPhotoAttention } from "@/lib/rules/attention/attention";

import { comparePhotos } from "./comparePhotos";
import { decodeJpeg } from "./decodeJpeg";

/** From this distance, a spot with 25% more area looks the same size as at 20 mm. */
const COMPENSATING_WIDTH_MM = 20 * Math.sqrt(1.25);

/** The decoder ignores `colorProfile`, as it does on a phone. */
async function takePhoto(scene, colorProfile = "srgb") {
  const { width, height, data } = renderSkin(scene, THUMBNAIL_SIZE_PX);
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .withIccProfile(colorProfile)
    .jpeg({ quality: 92 })
    .toBuffer();
  return buildDetectedPhoto(decodeJpeg(jpeg));
}

function assessPair(baseline, followUp) {
  const comparison = comparePhotos(baseline, followUp);
  const attention = getPhotoAttention({
    photo: { measurement: followUp.measurement, comparison },
    baseline: { measurement: baseline.measurement, comparison: null },
    borderTrend: "insufficient",
  });
  return { ...comparison, ...attention };
}

describe.each(["light", "deep"])("on %s skin", (tone) => {
  async function assessChange(change, sharedScene = {}) {
    const scene = { tone, ...sharedScene };
    const followUp = await takePhoto({ ...scene, ...change, noiseSeed: 2 });
    return assessPair(await takePhoto(scene), followUp);
  }

  it("is low 12% closer under warmer light", async () => {
    const result = await assessChange({ frameWidthMm: 20 * 0.88, warmth: 0.7 });

    expect(result).toMatchObject({ level: "low", status: "low" });
  });

  it("reads 25% growth at equal distance as about +25", async () => {
    const { relativeAreaPct } = await assessChange({ areaGrowthPct: 25 });

    expect(Math.abs(relativeAreaPct - 25)).toBeLessThan(3);
  });

  it("is elevated when distance hides 25% growth", async () => {
    const result = await assessChange({ areaGrowthPct: 25, frameWidthMm: COMPENSATING_WIDTH_MM });

    expect(result).toMatchObject({ level: "elevated", isScaleVerified: true });
  });

  it("leaves the size unchecked when that happens on featureless skin", async () => {
    const result = await assessChange(
      { areaGrowthPct: 25, frameWidthMm: COMPENSATING_WIDTH_MM },
      { hasSkinFeatures: false },
    );

    expect(result).toMatchObject({ alignment: null, level: "low", status: "sizeUnchecked" });
  });

  it.each([true, false])(
    "is elevated for a doubled spot with hasSkinFeatures=%s",
    async (hasSkinFeatures) => {
      const result = await assessChange({ areaGrowthPct: 100 }, { hasSkinFeatures });

      expect(result.level).toBe("elevated");
    },
  );

  it("keeps the color change of a darker spot under dimmer light", async () => {
    const { colorDeltaE } = await assessChange({ darkening: 0.8, exposure: 0.8 });

    expect(colorDeltaE).toBeGreaterThan(5);
  });

  it("is unavailable when the follow-up is too dark", async () => {
    const { comparability, level } = await assessChange({ exposure: 0.08 });

    expect([comparability < 0.5, level]).toEqual([true, "unavailable"]);
  });

  it("is moderate when an ellipse becomes notched at the same area", async () => {
    const result = await assessChange({ borderIrregularity: 1 }, { borderIrregularity: 0 });

    expect(result).toMatchObject({ level: "moderate", hasShapeChange: true });
  });

  it("is low for a Display P3 follow-up of an sRGB baseline", async () => {
    const followUp = await takePhoto({ tone, noiseSeed: 2 }, "p3");

    expect(assessPair(await takePhoto({ tone }), followUp).level).toBe("low");
  });

  it("does not verify the scale against different skin", async () => {
    expect(await assessChange({ seed: 2 })).toMatchObject({
      alignment: null,
      isScaleVerified: false,
    });
  });
});

describe("with a clipped red channel", () => {
  const OVEREXPOSED = { exposure: 1.6, warmth: 0.6, noiseSeed: 2 };

  it("is unavailable as too bright for an unchanged spot", async () => {
    const result = assessPair(await takePhoto({}), await takePhoto(OVEREXPOSED));

    expect(result).toMatchObject({ level: "unavailable", reasons: [{ kind: "tooBright" }] });
  });

  it("is elevated when the other channels show growth", async () => {
    const followUp = await takePhoto({ ...OVEREXPOSED, areaGrowthPct: 40 });

    expect(assessPair(await takePhoto({}), followUp)).toMatchObject({
      overexposure: "followUp",
      level: "elevated",
    });
  });

  it("names the baseline when that is the clipped photo", async () => {
    const { reasons } = assessPair(await takePhoto(OVEREXPOSED), await takePhoto({}));

    expect(reasons).toEqual([{ kind: "baselineTooBright" }]);
  });
});

it("is low for a mirrored retake", async () => {
  const mirrored = warpImage(renderSkin({ noiseSeed: 2 }, THUMBNAIL_SIZE_PX), [-1, 0, 1, 0, 1, 0]);

  expect(assessPair(await takePhoto({}), buildDetectedPhoto(mirrored))).toMatchObject({
    status: "low",
    alignment: { isMirrored: true },
  });
});
