import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { IconLabel } from "@/components/ui/IconLabel";
import { ZONE_COMPARE_TEXT } from "@/constants/text/zones";
import { SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useZoneMapping } from "@/hooks/zones/queries";
import { useZoom } from "@/hooks/zoom/useZoom";
import { mapToEarlier } from "@/lib/analysis/zones/mapping";
import { fitViewLink } from "@/lib/rules/zones/linkedView";
import type { CheckedZonePhoto } from "@/types/zone";

import { ComparePane } from "./ComparePane";

interface ZonePairViewProps {
  pair: { earlier: CheckedZonePhoto; later: CheckedZonePhoto };
  onChoosePhoto?: (role: "earlier" | "later") => void;
}

/** Two photos that zoom together if they align, and separately otherwise. */
export function ZonePairView({ pair, onChoosePhoto }: ZonePairViewProps): ReactElement {
  const { earlier, later } = pair;
  const mappingQuery = useZoneMapping(pair);
  const laterZoom = useZoom();
  const unlinkedZoom = useZoom();
  const mapping = mappingQuery.data;
  const link = mapping
    ? fitViewLink((point) => mapToEarlier(mapping, point), {
        earlier: earlier.aspectRatio,
        later: later.aspectRatio,
      })
    : null;

  function getStatus(): { icon: IconName; text: string } {
    if (earlier.isFileMissing || later.isFileMissing)
      return { icon: "image", text: ZONE_COMPARE_TEXT.fileMissing };
    if (mappingQuery.isPending) return { icon: "loader", text: ZONE_COMPARE_TEXT.aligning };
    if (mappingQuery.isError) return { icon: "alert-circle", text: ZONE_COMPARE_TEXT.failed };
    if (link === null) return { icon: "alert-triangle", text: ZONE_COMPARE_TEXT.unlinked };
    return { icon: "link", text: ZONE_COMPARE_TEXT.linked };
  }

  return (
    <>
      <ComparePane
        photo={earlier}
        name={ZONE_COMPARE_TEXT.earlier}
        zoom={link === null ? unlinkedZoom : laterZoom}
        register={link === null ? undefined : { link, aspectRatio: later.aspectRatio }}
        onChoosePhoto={onChoosePhoto && (() => onChoosePhoto("earlier"))}
        // An animated style keeps the shared values and transform that it was mounted with.
        key={link === null ? "unlinked" : "linked"}
      />
      <ComparePane
        photo={later}
        name={ZONE_COMPARE_TEXT.later}
        zoom={laterZoom}
        onChoosePhoto={onChoosePhoto && (() => onChoosePhoto("later"))}
      />
      <IconLabel {...getStatus()} style={styles.status} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 2 * TYPOGRAPHY.caption.lineHeight, paddingHorizontal: SPACING.xs },
});
