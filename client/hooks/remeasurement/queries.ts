import { type RecordMutation, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { dismissRemeasuredWarning } from "@/lib/operations/photos/remeasureSpots";

export function useDismissRemeasuredWarning(): RecordMutation<string> {
  return useRecordMutation(dismissRemeasuredWarning);
}
