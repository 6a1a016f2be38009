import { buildImage } from "@tests/builders/discImages";
import { createOnboardedServices } from "@tests/setup/seedData";

import { decodeInStrips } from "./decodeInStrips";

it("joins the strips into the whole image", async () => {
  const { imageProcessor } = await createOnboardedServices();
  const gradient = buildImage(400, (_, y) => [255 * y, 255 * y, 255 * y]);

  const { width, height, data } = await decodeInStrips(
    imageProcessor,
    imageProcessor.createImage(gradient),
    400,
  );

  const maxError = data.reduce(
    (max, level, index) => Math.max(max, Math.abs(level - gradient.data[index])),
    0,
  );
  expect([width, height]).toEqual([400, 400]);
  expect(maxError).toBeLessThan(4);
});
