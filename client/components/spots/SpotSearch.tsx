import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { SPACING } from "@/constants/theme";
import { useLeadingHeaderButton } from "@/hooks/ui/useHeader";

interface SpotSearchProps {
  /** Null while the search is closed. */
  query: string | null;
  isAvailable: boolean;
  onChange: (query: string | null) => void;
}

/** The header's search button, and the field that it opens. */
export function SpotSearch({ query, isAvailable, onChange }: SpotSearchProps): ReactElement | null {
  const isOpen = query !== null;

  useLeadingHeaderButton(
    (isAvailable || isOpen) && (
      <IconButton
        icon={isOpen ? "x" : "search"}
        label={isOpen ? SPOT_LIST_TEXT.closeSearch : SPOT_LIST_TEXT.search}
        onPress={() => onChange(isOpen ? null : "")}
        style={styles.button}
      />
    ),
  );

  if (!isOpen) return null;
  return (
    <View style={styles.field}>
      <TextField
        autoFocus
        isLabelHidden
        label={SPOT_LIST_TEXT.searchLabel}
        placeholder={SPOT_LIST_TEXT.searchPlaceholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: SPACING.xs },
  field: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});
