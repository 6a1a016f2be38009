import { useServices } from "@/contexts/ServicesContext";
import { snapZoneTap } from "@/lib/operations/zones/zoneImages";
import type { Point } from "@/types/geometry";
import type { ZonePhotoFile } from "@/types/zone";

/** About half a fingertip on an unzoomed photo, as a fraction of its long side. */
const UNZOOMED_SNAP_RADIUS = 0.03;

/** Returns a function that moves a tap to the center of the mark under the finger. */
export function useTapSnapping(
  photo: ZonePhotoFile,
): (tap: Point, zoomScale: number) => Promise<Point> {
  const services = useServices();
  return (tap, zoomScale) =>
    snapZoneTap(services, photo, {
      tap,
      snapRadius: UNZOOMED_SNAP_RADIUS / Math.sqrt(zoomScale),
    }).catch((error: unknown) => {
      console.warn("snapZoneTap failed, so the tapped point is used", error);
      return tap;
    });
}
