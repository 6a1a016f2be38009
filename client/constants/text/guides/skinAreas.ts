import type { Guide } from "@/types/guide";

export const SKIN_AREAS_GUIDE: Guide = {
  icon: "grid",
  title: "Finding new spots",
  introduction:
    "A skin area is a series of wide photos of one part of your body. Add one on the Body tab, under Skin areas.",
  sections: [
    {
      icon: "user",
      title: "Repeat the pose",
      body: "Fill the frame with skin, in even light and out of direct sun. Move hair and straps aside, and match the ghost of the last photo.",
      pictures: [
        { name: "areaEarlier", caption: "Earlier", description: "A wide photo of a back" },
        {
          name: "areaLater",
          caption: "Later",
          description: "The same back in nearly the same pose",
        },
      ],
    },
    {
      icon: "eye",
      title: "Check each mark",
      body: "Dapple lines up the two photos and lists dark marks that it cannot find in the earlier one. A pimple, a scratch or a shadow can be among them, so look at your skin and decide.",
      pictures: [
        { name: "markEarlier", caption: "Earlier", description: "A ring around plain skin" },
        { name: "markLater", caption: "Later", description: "The same ring around a dark mark" },
      ],
    },
    {
      icon: "map-pin",
      title: "Track what you find",
      body: "Tap any spot on an area photo to follow it in close-ups. Only close-ups are measured: an area has no attention level.",
    },
    {
      icon: "alert-circle",
      title: "Dapple can miss things",
      body: "It misses pale, pink and tiny marks most easily, and those near hair, glare or the edge of the body. Shaded parts were not compared at all. Look through both photos yourself, and show a new spot to a clinician.",
    },
  ],
};
