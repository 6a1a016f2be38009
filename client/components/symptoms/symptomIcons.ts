import type { IconName } from "@/components/ui/Icon";
import type { SymptomKind } from "@/types/symptom";

export const SYMPTOM_ICONS: Record<SymptomKind, IconName> = {
  new: "plus-circle",
  changing: "trending-up",
  bleeding: "droplet",
  painful: "zap",
  itchy: "wind",
  worrying: "help-circle",
};
