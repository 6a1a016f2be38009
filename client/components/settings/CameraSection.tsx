import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { SETTINGS_TEXT } from "@/constants/text/settings";
import { useSettings, useUpdateSettings } from "@/hooks/settings/queries";
import { useToast } from "@/hooks/ui/useToast";

export function CameraSection(): ReactElement {
  const { isLiveHintsEnabled } = useSettings();
  const { mutate: saveSettings } = useUpdateSettings();
  const { showError } = useToast();

  return (
    <SectionCard title={SETTINGS_TEXT.cameraSection} isList>
      <ListRow
        icon="crosshair"
        title={SETTINGS_TEXT.liveHints}
        subtitle={SETTINGS_TEXT.liveHintsSubtitle}
        isChecked={isLiveHintsEnabled}
        onPress={() =>
          saveSettings({ isLiveHintsEnabled: !isLiveHintsEnabled }, { onError: showError })
        }
      />
    </SectionCard>
  );
}
