import type { RootStackParamList } from "@/types/navigation";

export type GuideTopic = RootStackParamList["Guide"]["topic"];

export const GUIDES = {
  whatToLookFor: {
    title: "What to look for",
    introduction:
      "Show a clinician any spot with one of these signs, whatever Dapple shows. A spot with none of them can still need a look.",
    sections: [
      { icon: "columns", title: "Asymmetry", body: "One half does not match the other." },
      { icon: "hexagon", title: "Border", body: "The edge is notched, ragged or blurred." },
      {
        icon: "droplet",
        title: "Color",
        body: "There is more than one shade, or a patch of black, red, white or blue.",
      },
      {
        icon: "maximize-2",
        title: "Diameter",
        body: "It is wider than about 6 mm, the size of a pencil eraser. Smaller spots can matter too.",
      },
      {
        icon: "trending-up",
        title: "Change",
        body: "It is new, or its size, shape, color or height is changing. Itching, bleeding and not healing count too.",
      },
      {
        icon: "eye",
        title: "Unlike the others",
        body: "Your spots tend to look alike. Notice the one that does not.",
      },
      {
        icon: "search",
        title: "Easy places to miss",
        body: "Check your soles, palms, scalp and nails, on every skin tone. Dapple cannot outline a streak in a nail, so trace it yourself.",
      },
    ],
  },
  photos: {
    title: "Taking a good photo",
    introduction: "Photos compare best when they are taken the same way each time.",
    sections: [
      {
        icon: "sun",
        title: "Use soft, even light",
        body: "Stand near a window, out of direct sun. Use the same place each time, and keep your phone's shadow off the skin.",
      },
      {
        icon: "zoom-in",
        title: "Zoom in, don't lean in",
        body: "Most phones cannot focus up close. Hold yours about a hand's length away and use the zoom.",
      },
      {
        icon: "crosshair",
        title: "Face the skin straight on",
        body: "Keep the phone parallel to the skin, with the spot in the center. Don't stretch the skin, and move hair aside.",
      },
      {
        icon: "layers",
        title: "Keep some skin in view",
        body: "Freckles and creases around the spot let Dapple check the distance. With the ghost on, match that skin, not the size of the spot.",
      },
      {
        icon: "disc",
        title: "Add a coin once",
        body: "Lay a coin flat beside the spot, take the photo and choose Add scale. The coin can stay outside the crop. Dapple then shows the size in millimeters on every photo that it can match.",
      },
      {
        icon: "clock",
        title: "For your back",
        body: "Prop up the phone and turn on Timer and Voice, or ask someone to help.",
      },
    ],
  },
  measurements: {
    title: "How measurements work",
    introduction:
      "Dapple outlines the spot in each photo and compares it with the baseline, all on this phone.",
    sections: [
      {
        icon: "sun",
        title: "Distance and light",
        body: "Dapple matches the skin around the spot, so that a closer or warmer photo does not read as change. When it cannot, it says that distance could not be checked.",
      },
      {
        icon: "maximize-2",
        title: "Area",
        body: "How much larger or smaller the outline is than in the baseline. A change of 10% is moderate, and 20% is elevated.",
      },
      {
        icon: "droplet",
        title: "Color difference",
        body: "How far the spot's average color has moved. 5 is moderate, and 10 is elevated. A tan can both cause and hide a difference. A darker patch, or color beyond the edge, is at least moderate.",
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
  },
  disclaimer: {
    title: "Purpose and limits",
    introduction: "Dapple is for personal tracking and education only.",
    sections: [
      {
        icon: "shield",
        title: "Not medical care",
        body: "Dapple measures photos. It does not diagnose and does not replace medical care.",
      },
      {
        icon: "camera",
        title: "Photos have limits",
        body: "Distance, lighting, focus, angle and image quality can affect results. Dapple can miss a change, or report one that is not there.",
      },
      {
        icon: "alert-circle",
        title: "When to see a clinician",
        body: "Seek care for a spot that is new, changing, bleeding, painful, itchy or worrying, whatever Dapple shows.",
      },
    ],
  },
} as const satisfies Record<GuideTopic, unknown>;
