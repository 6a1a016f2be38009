import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/hooks/useToast";
import type { PermissionStatus } from "@/types/services";

export interface CameraPermission {
  /** Null until the first check finishes. */
  status: PermissionStatus | null;
  requestPermission: () => void;
  openSettings: () => void;
}

/** Prompts once on mount. The query refetches on foreground, which covers a return from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const { showError } = useToast();
  const query = useQuery({
    queryKey: ["cameraPermission"],
    queryFn: () => camera.getPermission(),
    gcTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess: () => query.refetch(),
    onError: showError,
  });
  const isUndetermined = query.data === "undetermined";

  useEffect(() => {
    if (isUndetermined) requestPermission();
  }, [isUndetermined, requestPermission]);

  return {
    // After a failed check, the undetermined state offers both the prompt and the import.
    status: query.data ?? (query.isError ? "undetermined" : null),
    requestPermission: () => requestPermission(),
    openSettings: () => void camera.openSettings().catch(showError),
  };
}
