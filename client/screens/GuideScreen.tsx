import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SectionCard } from "@/components/SectionCard";
import { GUIDES } from "@/constants/text/guides";
import type { RootScreenProps } from "@/types/navigation";

export function GuideScreen({ route }: RootScreenProps<"Guide">): ReactElement {
  const { introduction, sections } = GUIDES[route.params.topic];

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
