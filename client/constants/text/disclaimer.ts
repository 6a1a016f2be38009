export const DISCLAIMER_TEXT = {
  headline: "Notice change,\nkeep it private",
  purpose:
    "Dapple compares photos of your skin spots over time, on this phone only. It is for personal tracking and education. It does not diagnose and does not replace medical care.",
  limits: "Distance, lighting, focus, angle and image quality can affect results.",
  warningSignsTitle: "See a clinician if a spot is",
  understand: "I understand",
  continue: "Continue",
} as const;
