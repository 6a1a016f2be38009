import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, type ReactNode } from "react";

/** Shows `button` at the right of the current screen's header. */
export function useHeaderButton(button: ReactNode): void {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => button });
  }, [navigation, button]);
}

export function useHeaderTitle(title: string): void {
  const navigation = useNavigation();

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}

/** Shows `button` at the left of a tab's header, which has no back button. */
export function useLeadingHeaderButton(button: ReactNode): void {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ headerLeft: () => button });
  }, [navigation, button]);
}
