import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { SIZES } from "@/constants/theme";

type FooterButtonProps = Omit<ComponentProps<typeof Button>, "variant" | "style">;

interface FooterButtonsProps {
  secondary: FooterButtonProps;
  primary: FooterButtonProps;
}

export function FooterButtons({ secondary, primary }: FooterButtonsProps): ReactElement {
  return (
    <ButtonRow>
      <Button {...secondary} variant="outline" style={styles.button} />
      <Button {...primary} style={styles.button} />
    </ButtonRow>
  );
}

// Wider than either label, so that both buttons grow to the same width.
const styles = StyleSheet.create({ button: { minWidth: 3 * SIZES.touchTarget } });
