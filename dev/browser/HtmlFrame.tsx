import type { ReactElement } from "react";
import { View } from "react-native";

import type { HtmlPreviewProps } from "@/types/services";

export function HtmlFrame({ html, accessibilityLabel, style }: HtmlPreviewProps): ReactElement {
  return (
    <View style={style}>
      <iframe className="html-frame" sandbox="" srcDoc={html} title={accessibilityLabel} />
    </View>
  );
}
