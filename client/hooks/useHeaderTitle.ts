import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";

export function useHeaderTitle(title: string): void {
  const navigation = useNavigation();

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
