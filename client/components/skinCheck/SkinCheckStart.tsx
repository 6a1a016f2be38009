import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconLabel } from "@/components/ui/IconLabel";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { formatDueItems, SKIN_CHECK_START_TEXT } from "@/constants/text/skinCheck";
import { useStartSkinCheck } from "@/hooks/skinCheck/queries";
import { useToast } from "@/hooks/ui/useToast";
import { filterByScope } from "@/lib/rules/skinCheck/skinCheckItems";
import type { SkinCheckItem } from "@/types/skinCheck";

interface SkinCheckStartProps {
  items: SkinCheckItem[];
  onAddSpot: () => void;
}

export function SkinCheckStart({ items, onAddSpot }: SkinCheckStartProps): ReactElement {
  const { mutate, isPending } = useStartSkinCheck();
  const { showError } = useToast();
  const dueItems = filterByScope(items, "due");
  const allItems = filterByScope(items, "all");
  const hasDueItems = dueItems.length > 0;

  if (allItems.length === 0) {
    return (
      <ScreenLayout>
        <EmptyState
          illustration="spots"
          title={SKIN_CHECK_START_TEXT.emptyTitle}
          message={SKIN_CHECK_START_TEXT.emptyMessage}
        >
          <Button icon="plus" label={SKIN_CHECK_START_TEXT.addFirstSpot} onPress={onAddSpot} />
        </EmptyState>
      </ScreenLayout>
    );
  }

  const footer = (
    <>
      {hasDueItems && (
        <Button
          label={SKIN_CHECK_START_TEXT.checkDue}
          isDisabled={isPending}
          onPress={() => mutate(dueItems, { onError: showError })}
        />
      )}
      {allItems.length > dueItems.length && (
        <Button
          variant={hasDueItems ? "outline" : "filled"}
          label={SKIN_CHECK_START_TEXT.formatCheckAll(allItems.length)}
          isDisabled={isPending}
          onPress={() => mutate(allItems, { onError: showError })}
        />
      )}
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <EmptyState
        illustration="camera"
        title={hasDueItems ? formatDueItems(dueItems) : SKIN_CHECK_START_TEXT.nothingDue}
        message={SKIN_CHECK_START_TEXT.message}
      />
      <Card>
        {SKIN_CHECK_START_TEXT.tips.map(({ icon, text }) => (
          <IconLabel key={icon} icon={icon} text={text} variant="small" color="textPrimary" />
        ))}
      </Card>
    </ScreenLayout>
  );
}
