import { createContext } from "react";

import type { ColorScheme } from "@/constants/theme";

/** Overrides the system color scheme for a subtree, such as the camera. Null follows the system. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);
