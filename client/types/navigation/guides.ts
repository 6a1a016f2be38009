export type GuidesParamList = {
  Guide: { topic: "disclaimer" | "measurements" | "photos" | "whatToLookFor" };
};
