import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useToast } from "@/hooks/ui/useToast";
import { type SharedPhoto, sharePair, sharePhoto } from "@/lib/operations/share/sharePhotos";
import type { SharedPair } from "@/lib/rules/share/pairCollage";

export interface PhotoSharing {
  /** `label` is the name of the spot or the zone, and names the file. */
  sharePhoto: (photo: SharedPhoto, label: string) => void;
  sharePair: (pair: SharedPair) => void;
  isSharing: boolean;
}

/** Ignores a call while a share is running, and shows a failure as a toast. */
export function useSharePhoto(): PhotoSharing {
  const services = useServices();
  const { showError } = useToast();
  const mutation = useMutation({ mutationFn: (share: () => Promise<void>) => share() });
  const runShare = useExclusiveAction((share: () => Promise<void>) =>
    mutation.mutateAsync(share).catch(showError),
  );

  return {
    sharePhoto: (photo, label) => runShare(() => sharePhoto(services, photo, label)),
    sharePair: (pair) => runShare(() => sharePair(services, pair)),
    isSharing: mutation.isPending,
  };
}
