import { createPlane } from "../image/plane";
import { fitSurface, subtractSurface } from "./fitSurface";

it("recovers a gradient in spite of outliers", () => {
  const gradient = subtractSurface(createPlane(16, 16), [-2, -0.5, 0.25, 0, 0, 0]);
  const data = gradient.data.map((value, index) => (index % 23 === 0 ? value + 3 : value));

  const { coefficients } = fitSurface({ ...gradient, data }, [...data.keys()]);

  expect(coefficients).toEqual([2, 0.5, -0.25, 0, 0, 0].map((value) => expect.closeTo(value, 2)));
});
