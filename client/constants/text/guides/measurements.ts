import type { Guide } from "@/types/guide";

export const MEASUREMENTS_GUIDE: Guide = {
  icon: "activity",
  title: "How measurements work",
  introduction:
    "Dapple outlines the spot in each photo and compares it with the baseline, all on this phone.",
  sections: [
    {
      icon: "sun",
      title: "Distance and light",
      body: "Dapple matches the skin around the spot, so that a closer or warmer photo does not read as change. When it cannot, it says that distance could not be checked.",
      pictures: [
        { name: "distanceBaseline", caption: "Baseline", description: "A spot in daylight" },
        {
          name: "distanceCloser",
          caption: "Only closer",
          description: "The same unchanged spot, from closer and in warmer light",
        },
      ],
    },
    {
      icon: "maximize-2",
      title: "Area",
      body: "How much larger or smaller the outline is than in the baseline. A change of 10% is moderate, and 20% is elevated.",
      pictures: [
        { name: "growthBaseline", caption: "Baseline", description: "A spot with its outline" },
        {
          name: "growthLater",
          caption: "25% larger",
          description: "The same spot, slightly wider than the dashed outline of the baseline",
        },
      ],
    },
    {
      icon: "droplet",
      title: "Color difference",
      body: "How far the spot's average color has moved. 5 is moderate, and 10 is elevated. A tan can both cause and hide a difference.",
      pictures: [
        { name: "darkeningBaseline", caption: "Baseline", description: "A brown spot" },
        {
          name: "darkeningLater",
          caption: "Darker",
          description: "The same spot, darker all over",
        },
      ],
    },
    {
      icon: "pie-chart",
      title: "Changes in one part",
      body: "A part that got darker or lighter, color beyond the edge, or an outline that changed shape is at least moderate, even when the area and the average color are the same.",
    },
    {
      icon: "hexagon",
      title: "Border",
      body: "How far the outline is from a circle, which scores 1. A steady rise over three or more photos is elevated.",
    },
    {
      icon: "sliders",
      title: "Confidence and comparability",
      body: "How clear the outline is, and how well the photo matches the baseline. When either is under 50%, the level is unavailable and Dapple says what to try.",
    },
    {
      icon: "minus",
      title: "What Low means",
      body: "Only that no change was measured in these photos. It says nothing about the spot itself, and photos can miss things.",
    },
  ],
};
