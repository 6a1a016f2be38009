import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { SPOT_FORM_TEXT } from "@/constants/text/spotForm";
import { useDeleteSpot } from "@/hooks/spots/queries";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useToast } from "@/hooks/ui/useToast";
import type { SpotOverview } from "@/types/spotViews";

interface DeleteSpotButtonProps {
  overview: SpotOverview;
  onDeleted: () => void;
}

export function DeleteSpotButton({ overview, onDeleted }: DeleteSpotButtonProps): ReactElement {
  const deleteSpot = useDeleteSpot();
  const requestConfirmation = useConfirmation();
  const { showToast, showError } = useToast();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: SPOT_FORM_TEXT.formatDeleteTitle(overview.spot.label),
      message: SPOT_FORM_TEXT.formatDeleteMessage(overview.photoCount, overview.location !== null),
      confirmLabel: SPOT_FORM_TEXT.deleteConfirm,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Unlike the callbacks of `mutate`, these also run if the form was closed in the meantime.
    await deleteSpot.mutateAsync(overview.spot.id).then(() => {
      showToast(SPOT_FORM_TEXT.spotDeleted);
      onDeleted();
    }, showError);
  }

  return (
    <Button
      label={SPOT_FORM_TEXT.deleteSpot}
      icon="trash-2"
      variant="destructiveText"
      isBusy={deleteSpot.isPending}
      onPress={confirmDeletion}
    />
  );
}
