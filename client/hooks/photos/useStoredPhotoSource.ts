import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { RECORDS_KEY } from "@/hooks/app/useRecordMutation";
import { repairThumbnail } from "@/lib/operations/photos/thumbnails";
import type { PhotoPaths } from "@/lib/operations/storage/files";

export type StoredPhotoSize = "thumbnail" | "full";

export interface StoredPhotoSource {
  /** Null during a repair and when the file is missing. */
  uri: string | null;
  isMissing: boolean;
  handleLoadError: () => void;
}

/** Regenerates a 256 px copy that fails to load, then tries it once more. */
export function useStoredPhotoSource(
  { filePath, thumbnailPath }: PhotoPaths,
  size: StoredPhotoSize,
): StoredPhotoSource {
  const services = useServices();
  const [errorCount, setErrorCount] = useState(0);
  const canRepair = size === "thumbnail" && errorCount === 1;
  const repair = useQuery({
    queryKey: [RECORDS_KEY, "thumbnailRepair", thumbnailPath],
    queryFn: () => repairThumbnail(services, { filePath, thumbnailPath }),
    enabled: (query) => canRepair && query.state.data !== true,
    gcTime: 0,
  });
  const isLoadable = errorCount === 0 || (canRepair && repair.data === true);

  return {
    uri: isLoadable ? services.fileStore.getUri(size === "full" ? filePath : thumbnailPath) : null,
    isMissing: !isLoadable && !(canRepair && repair.isPending),
    handleLoadError: () => setErrorCount((count) => count + 1),
  };
}
