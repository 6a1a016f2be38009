import { markup, type Markup } from "./markup";

/** Feather icons in a 24 × 24 view box, as the app shows them. */
const ICON_SHAPES = {
  minus: markup`<path d="M5 12h14"/>`,
  eye: markup`<path d="M1 12s4-8 11-8 11 8 11 8-4 8-11 8-11-8-11-8z"/><circle cx="12" cy="12" r="3"/>`,
  "alert-circle": markup`<circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/>`,
  "help-circle": markup`<circle cx="12" cy="12" r="10"/><path d="M9.09 9a3 3 0 0 1 5.83 1c0 2-3 3-3 3M12 17h.01"/>`,
  flag: markup`<path d="M4 15s1-1 4-1 5 2 8 2 4-1 4-1V3s-1 1-4 1-5-2-8-2-4 1-4 1zM4 22v-7"/>`,
  camera: markup`<path d="M23 19a2 2 0 0 1-2 2H3a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2h4l2-3h6l2 3h4a2 2 0 0 1 2 2z"/><circle cx="12" cy="13" r="4"/>`,
  "alert-triangle": markup`<path d="M10.29 3.86L1.82 18a2 2 0 0 0 1.71 3h16.94a2 2 0 0 0 1.71-3L13.71 3.86a2 2 0 0 0-3.42 0zM12 9v4M12 17h.01"/>`,
  scissors: markup`<circle cx="6" cy="6" r="3"/><circle cx="6" cy="18" r="3"/><path d="M20 4L8.12 15.88M14.47 14.48L20 20M8.12 8.12L12 12"/>`,
  image: markup`<rect x="3" y="3" width="18" height="18" rx="2"/><circle cx="8.5" cy="8.5" r="1.5"/><path d="M21 15l-5-5L5 21"/>`,
};

export type IconName = keyof typeof ICON_SHAPES;

export function renderIcon(name: IconName, size: number = 12): Markup {
  return markup`<svg class="icon" width="${size}" height="${size}" viewBox="0 0 24 24" aria-hidden="true">${ICON_SHAPES[name]}</svg>`;
}

export const LOGO = markup`<svg class="logo" viewBox="0 0 100 100" aria-hidden="true"><rect width="100" height="100" rx="26"/><circle cx="50" cy="50" r="30"/><path d="M49 38c7-1 13 4 13 11 0 8-5 13-12 13-8 0-12-5-12-11s4-12 11-13z"/></svg>`;
