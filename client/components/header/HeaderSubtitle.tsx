import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";

import { HeaderTitle } from "./HeaderTitle";

interface HeaderSubtitleProps {
  text: string;
  /** The number of buttons at the right of the header, if it is more than one. */
  buttonCount?: number;
}

/** Shows `text` under the current screen's title while it is mounted. */
export function HeaderSubtitle({ text, buttonCount }: HeaderSubtitleProps): null {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    function setSubtitle(subtitle: string | undefined): void {
      navigation.setOptions({
        headerTitle: ({ children }: { children: string }) => (
          <HeaderTitle title={children} subtitle={subtitle} buttonCount={buttonCount} />
        ),
      });
    }

    setSubtitle(text);
    return () => setSubtitle(undefined);
  }, [navigation, text, buttonCount]);

  return null;
}
