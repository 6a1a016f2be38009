import type { Guide } from "@/types/guide";

export const DISCLAIMER_GUIDE: Guide = {
  icon: "shield",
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
      body: "Distance, lighting, focus, angle and image quality can affect results. Dapple can miss a change or a new spot, or report one that is not there.",
    },
    {
      icon: "alert-circle",
      title: "When to see a clinician",
      body: "Seek care for a spot that is new, changing, bleeding, painful, itchy or worrying, whatever Dapple shows.",
    },
  ],
};
