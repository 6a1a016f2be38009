import type { ReactElement } from "react";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { BODY_TEXT, BODY_VIEW_LABELS } from "@/constants/text/body";
import type { BodyView } from "@/types/spot";

const VIEW_OPTIONS = [
  { value: "front", label: BODY_VIEW_LABELS.front },
  { value: "back", label: BODY_VIEW_LABELS.back },
] as const;

interface BodyViewControlProps {
  value: BodyView;
  onChange: (view: BodyView) => void;
}

export function BodyViewControl(props: BodyViewControlProps): ReactElement {
  return <SegmentedControl label={BODY_TEXT.viewLabel} options={VIEW_OPTIONS} {...props} />;
}
