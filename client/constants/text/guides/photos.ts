import type { Guide } from "@/types/guide";

export const PHOTOS_GUIDE: Guide = {
  icon: "camera",
  title: "Taking a good photo",
  introduction: "Photos compare best when they are taken the same way each time.",
  sections: [
    {
      icon: "sun",
      title: "Use soft, even light",
      body: "Stand near a window, out of direct sun. Use the same place each time, and keep your phone's shadow off the skin.",
      pictures: [
        { name: "lightEven", caption: "Like this", description: "A spot in even light" },
        { name: "lightShadow", caption: "Shadow", description: "The same spot, half in a shadow" },
      ],
    },
    {
      icon: "zoom-in",
      title: "Zoom in, don't lean in",
      body: "Most phones cannot focus up close. Hold yours about a hand's length away and use the zoom.",
      pictures: [
        { name: "focusSharp", caption: "Like this", description: "A sharp photo of a spot" },
        { name: "focusBlurred", caption: "Blurred", description: "The same spot, out of focus" },
      ],
    },
    {
      icon: "layers",
      title: "Keep some skin in view",
      body: "Freckles and creases around the spot let Dapple check the distance. With the ghost on, match that skin, not the size of the spot.",
      pictures: [
        {
          name: "framingWide",
          caption: "Like this",
          description: "A spot with plenty of skin around it",
        },
        {
          name: "framingTight",
          caption: "Too close",
          description: "The same spot filling the photo",
        },
      ],
    },
    {
      icon: "crosshair",
      title: "Face the skin straight on",
      body: "Keep the phone parallel to the skin, with the spot in the center. Don't stretch the skin, and move hair aside.",
    },
    {
      icon: "disc",
      title: "Add a coin once",
      body: "Lay a coin flat beside the spot, take the photo and choose Add scale. The coin can stay outside the crop. Dapple then shows the size in millimeters on every photo that it can match.",
      pictures: [
        {
          name: "coin",
          caption: "Flat, beside the spot",
          description: "A coin lying on the skin beside a spot",
        },
      ],
    },
    {
      icon: "clock",
      title: "For your back",
      body: "Prop up the phone and turn on Timer and Voice, or ask someone to help.",
    },
    {
      icon: "image",
      title: "Bring in older photos",
      body: "If you already have photos of a spot, open it and choose Import photos from its menu. Check each date and outline, and you can see change today.",
    },
  ],
};
