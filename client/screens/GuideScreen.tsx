import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SectionCard } from "@/components/ui/SectionCard";
import { GUIDES } from "@/constants/text/guides";
import { useHeaderTitle } from "@/hooks/ui/useHeader";
import type { RootScreenProps } from "@/types/navigation";

export function GuideScreen({ route }: RootScreenProps<"Guide">): ReactElement {
  const { title, introduction, sections } = GUIDES[route.params.topic];
  useHeaderTitle(title);

  return (
    <ScreenLayout>
      <AppText color="textMuted">{introduction}</AppText>
      {sections.map((section) => (
        <SectionCard
          key={section.title}
          title={section.title}
          accessory={<Icon name={section.icon} color="accent" />}
        >
          <AppText variant="small">{section.body}</AppText>
        </SectionCard>
      ))}
    </ScreenLayout>
  );
}
