import type { GuideTopic } from "@/types/guide";

export type GuidesParamList = {
  Guide: { topic: GuideTopic };
};
