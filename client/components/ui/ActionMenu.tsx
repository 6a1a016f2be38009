import type { ReactElement } from "react";
import { View } from "react-native";

import { BottomSheet } from "./BottomSheet";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  isVisible: boolean;
  title: string;
  actions: MenuAction[];
  /** Also called before the chosen action. */
  onClose: () => void;
}

export function ActionMenu({ isVisible, title, actions, onClose }: ActionMenuProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
