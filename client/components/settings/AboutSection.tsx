import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { GUIDES, type GuideTopic } from "@/constants/text/guides";
import { SETTINGS_TEXT } from "@/constants/text/settings";

const GUIDE_ROWS: { topic: GuideTopic; icon: IconName }[] = [
  { topic: "whatToLookFor", icon: "eye" },
  { topic: "photos", icon: "camera" },
  { topic: "measurements", icon: "activity" },
  { topic: "disclaimer", icon: "shield" },
];

export function AboutSection(): ReactElement {
  const navigation = useNavigation();

  return (
    <SectionCard title={SETTINGS_TEXT.aboutSection} isList>
      {GUIDE_ROWS.map(({ topic, icon }) => (
        <ListRow
          key={topic}
          icon={icon}
          title={GUIDES[topic].title}
          onPress={() => navigation.navigate("Guide", { topic })}
        />
      ))}
      <ListRow icon="info" title={SETTINGS_TEXT.version} value={Constants.expoConfig?.version} />
    </SectionCard>
  );
}
