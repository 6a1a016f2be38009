import { createContext } from "react";

import type { ColorToken } from "@/constants/theme";

/** The fill of inputs, chips and cards that contrasts with the enclosing container. */
export const ControlFillContext = createContext<ColorToken>("surface");
