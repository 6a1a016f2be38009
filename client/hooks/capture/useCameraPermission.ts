import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/hooks/ui/useToast";
import type { PermissionStatus } from "@/types/services";

export interface CameraPermission {
  /** Null until the first check finishes. */
  status: PermissionStatus | null;
  /** The system prompt is open or about to open. */
  isPrompting: boolean;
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
  const request = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess: () => query.refetch(),
    onError: showError,
  });
  const requestPermission = request.mutate;
  const isUndetermined = query.data === "undetermined";

  useEffect(() => {
    if (isUndetermined) requestPermission();
  }, [isUndetermined, requestPermission]);

  return {
    // After a failed check, the undetermined state offers both the prompt and the import.
    status: query.data ?? (query.isError ? "undetermined" : null),
    isPrompting: request.isPending || (isUndetermined && request.isIdle),
    requestPermission: () => requestPermission(),
    openSettings: () => void camera.openSettings().catch(showError),
  };
}
