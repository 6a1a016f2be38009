import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { GUIDES } from "@/constants/text/guides";
import { SETTINGS_TEXT } from "@/constants/text/settings";
import type { GuideTopic } from "@/types/guide";

const GUIDE_TOPICS: GuideTopic[] = [
  "whatToLookFor",
  "photos",
  "skinAreas",
  "measurements",
  "disclaimer",
];

export function AboutSection(): ReactElement {
  const navigation = useNavigation();

  return (
    <SectionCard title={SETTINGS_TEXT.aboutSection} isList>
      {GUIDE_TOPICS.map((topic) => (
        <ListRow
          key={topic}
          icon={GUIDES[topic].icon}
          title={GUIDES[topic].title}
          onPress={() => navigation.navigate("Guide", { topic })}
        />
      ))}
      <ListRow icon="info" title={SETTINGS_TEXT.version} value={Constants.expoConfig?.version} />
    </SectionCard>
  );
}
