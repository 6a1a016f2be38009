import type { Urgency, Warning } from "./attention";
import type { CalendarDay } from "./calendarDay";
import type { AnalyzedPhoto } from "./photo";
import type { Spot } from "./spot";

/** A spot with all of its photos, oldest first. */
export interface SpotWithPhotos {
  spot: Spot;
  photos: AnalyzedPhoto[];
}

/** What the user is told before an edit is stored. */
export interface RevisionEffects {
  /** The photo that replaces the baseline; null when the baseline stays or no photo remains. */
  newBaseline: { photoId: string; takenOn: CalendarDay; isUsable: boolean } | null;
  /** The spot's warning, if the edit lowers or removes it. */
  loweredWarning: Warning | null;
  /** The spot's status after the edit, without regard to symptoms. */
  newUrgency: Urgency;
}

/** The spot that receives a moved photo. */
export interface MoveDestination {
  label: string;
  effects: RevisionEffects;
}
