// The package's root module would bundle all 18 weights.
import { Montserrat_400Regular } from "@expo-google-fonts/montserrat/400Regular";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";

import { FONTS } from "@/constants/theme";

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: Montserrat_400Regular,
    [FONTS.semibold]: Montserrat_600SemiBold,
    [FONTS.bold]: Montserrat_700Bold,
    ...Feather.font,
  });
  return isLoaded || error !== null;
}
