import { SIZES } from "@/constants/theme";

import { useIsNarrow } from "./useIsNarrow";

/** The side of a list row's thumbnail. */
export function useThumbnailSize(): number {
  return useIsNarrow() ? SIZES.thumbnailNarrow : SIZES.thumbnail;
}
