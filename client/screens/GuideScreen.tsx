import type { ReactElement } from "react";

import { GuideCard } from "@/components/guides/GuideCard";
import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SectionCard } from "@/components/ui/SectionCard";
import { GUIDE_TEXT, GUIDES } from "@/constants/text/guides";
import { useHeaderTitle } from "@/hooks/ui/useHeader";
import type { GuideTopic } from "@/types/guide";
import type { RootScreenProps } from "@/types/navigation";

const LINKED_TOPICS: GuideTopic[] = ["whatToLookFor", "photos", "skinAreas", "measurements"];

export function GuideScreen({ navigation, route }: RootScreenProps<"Guide">): ReactElement {
  const { topic } = route.params;
  const { title, introduction, sections } = GUIDES[topic];
  useHeaderTitle(title);

  return (
    <ScreenLayout>
      <AppText color="textMuted">{introduction}</AppText>
      {sections.map((section) => (
        <GuideCard key={section.title} section={section} />
      ))}
      {sections.some(({ pictures }) => pictures) && (
        <AppText variant="caption" color="textMuted" align="center">
          {GUIDE_TEXT.pictureNote}
        </AppText>
      )}
      <SectionCard title={GUIDE_TEXT.moreGuides} isList>
        {LINKED_TOPICS.filter((linkedTopic) => linkedTopic !== topic).map((linkedTopic) => (
          <ListRow
            key={linkedTopic}
            icon={GUIDES[linkedTopic].icon}
            title={GUIDES[linkedTopic].title}
            onPress={() => navigation.replace("Guide", { topic: linkedTopic })}
          />
        ))}
      </SectionCard>
    </ScreenLayout>
  );
}
