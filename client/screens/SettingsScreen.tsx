import type { ReactElement } from "react";

import { PrivacySection } from "@/components/backup/PrivacySection";
import { AboutSection } from "@/components/settings/AboutSection";
import { CameraSection } from "@/components/settings/CameraSection";
import { ProSection } from "@/components/settings/ProSection";
import { ReminderSection } from "@/components/settings/ReminderSection";
import { ScreenLayout } from "@/components/ui/ScreenLayout";

export function SettingsScreen(): ReactElement {
  return (
    <ScreenLayout>
      <ProSection />
      <ReminderSection />
      <PrivacySection />
      <CameraSection />
      <AboutSection />
    </ScreenLayout>
  );
}
