import { createContext } from "react";

import type { ColorScheme } from "@/constants/theme";

/** `App` provides the system color scheme. A subtree such as the camera can override it. */
export const ColorSchemeContext = createContext<ColorScheme>("light");
