/** The ids that the user chose. A missing one defaults to the newest photo, or to the other's predecessor. */
export interface PairChoice {
  earlierPhotoId?: string;
  laterPhotoId?: string;
}

/** Two different photos in chronological order. `photos` is oldest first. Null for fewer than two. */
export function getPhotoPair<Item extends { id: string }>(
  photos: Item[],
  { earlierPhotoId, laterPhotoId }: PairChoice,
): { earlier: Item; later: Item } | null {
  if (photos.length < 2) return null;
  const chosenLaterIndex = photos.findIndex(({ id }) => id === laterPhotoId);
  const laterIndex = chosenLaterIndex === -1 ? photos.length - 1 : chosenLaterIndex;
  const chosenEarlierIndex = photos.findIndex(
    ({ id }, index) => id === earlierPhotoId && index !== laterIndex,
  );
  const neighborIndex = laterIndex === 0 ? 1 : laterIndex - 1;
  const otherIndex = chosenEarlierIndex === -1 ? neighborIndex : chosenEarlierIndex;
  return {
    earlier: photos[Math.min(laterIndex, otherIndex)],
    later: photos[Math.max(laterIndex, otherIndex)],
  };
}
