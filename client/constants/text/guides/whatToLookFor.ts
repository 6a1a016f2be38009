import type { Guide } from "@/types/guide";

export const WHAT_TO_LOOK_FOR_GUIDE: Guide = {
  icon: "eye",
  title: "What to look for",
  introduction:
    "Show a clinician any spot with one of these signs, whatever Dapple shows. A spot with none of them can still need a look.",
  sections: [
    {
      icon: "columns",
      title: "Asymmetry",
      body: "One half does not match the other.",
      pictures: [
        { name: "halvesEven", caption: "Even", description: "An oval spot whose halves match" },
        { name: "halvesUneven", caption: "Uneven", description: "A spot with a lobe on one side" },
      ],
    },
    {
      icon: "hexagon",
      title: "Border",
      body: "The edge is notched, ragged or blurred.",
      pictures: [
        { name: "borderSmooth", caption: "Smooth", description: "A spot with a smooth edge" },
        {
          name: "borderNotched",
          caption: "Notched",
          description: "A spot with deep notches in its edge",
        },
      ],
    },
    {
      icon: "droplet",
      title: "Color",
      body: "There is more than one shade, or a patch of black, red, white or blue.",
      pictures: [
        { name: "colorEven", caption: "One shade", description: "An evenly brown spot" },
        {
          name: "colorMixed",
          caption: "Several",
          description: "A brown spot with a black patch and a pale one",
        },
      ],
    },
    {
      icon: "maximize-2",
      title: "Diameter",
      body: "It is wider than 6 mm, about a pencil eraser. The ring shows that size. Smaller spots can matter too.",
      pictures: [
        {
          name: "diameterSmall",
          caption: "4 mm",
          description: "A spot that fits inside a 6 millimeter ring",
        },
        {
          name: "diameterLarge",
          caption: "9 mm",
          description: "A spot that is wider than the same ring",
        },
      ],
    },
    {
      icon: "trending-up",
      title: "Change",
      body: "This sign matters most. The spot is new, or its size, shape, color or height is changing. Itching, pain, bleeding and not healing count too, also in a pink or skin-colored spot.",
      pictures: [
        { name: "changeEarlier", caption: "Earlier", description: "A small spot" },
        { name: "changeLater", caption: "Later", description: "The same spot, larger and darker" },
      ],
    },
    {
      icon: "eye",
      title: "Unlike the others",
      body: "Your spots tend to look alike. Notice the one that is larger, darker, paler or another shape.",
      pictures: [
        {
          name: "unlikeOthers",
          caption: "The odd one out",
          description: "A back with small spots, and a ring around one that is larger and darker",
        },
      ],
    },
    {
      icon: "search",
      title: "Soles, palms and scalp",
      body: "Check skin that gets no sun too, and between your fingers and toes. This matters on every skin tone, and most on dark skin. Use a mirror, or ask someone to look.",
    },
    {
      icon: "edit-2",
      title: "Nails",
      body: "Look for a dark streak that is new or widening, or that reaches the skin around the nail. Dapple cannot outline a streak by itself, so you must trace it in each photo.",
      pictures: [
        {
          name: "nailStreak",
          caption: "A nail streak",
          description: "Three fingertips, one with a dark streak along its nail",
        },
      ],
    },
  ],
};
