import { warpMask, warpPlane } from "./warp";

it("rotates a plane by a half turn about the frame's center", () => {
  const plane = { width: 2, height: 2, data: Float32Array.of(1, 2, 3, 4) };

  expect([...warpPlane(plane, [-1, 0, 1, 0, -1, 1]).data]).toEqual([4, 3, 2, 1]);
});

it("interpolates a plane between pixels and replicates its edge", () => {
  const plane = { width: 2, height: 2, data: Float32Array.of(1, 2, 3, 4) };

  expect([...warpPlane(plane, [1, 0, 0.25, 0, 1, 0]).data]).toEqual([1.5, 2, 3.5, 4]);
});

it("clears a mask outside the follow-up's frame", () => {
  const mask = { width: 2, height: 2, data: Uint8Array.of(1, 1, 1, 1) };

  expect([...warpMask(mask, [1, 0, 0.5, 0, 1, 0]).data]).toEqual([1, 0, 1, 0]);
});
