import { use, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";

import { OverlaysHiddenContext } from "@/contexts/OverlaysHiddenContext";

interface OverlayProps {
  /** The accessibility label of the modal layer. */
  label: string;
  /** Called for the Android back button and the VoiceOver escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer above everything, shown while mounted. iOS refuses to present a `Modal` from a view
 * controller that already presents one, as it does for a native-stack modal or while a previous
 * dialog closes. `FullWindowOverlay` is a subview of the window and has no such limit.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement | null {
  const isHidden = use(OverlaysHiddenContext);

  // On iOS a keyboard that is already open would cover the layer.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  if (isHidden) return null;

  const content = (
    <GestureHandlerRootView style={styles.layer}>
      {/* View flattening would remove this view, and its escape handler with it. */}
      <View collapsable={false} onAccessibilityEscape={onRequestClose} style={styles.layer}>
        {children}
      </View>
    </GestureHandlerRootView>
  );

  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
