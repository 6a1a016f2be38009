import { z } from "zod";

import { BILLING_MODES } from "../fakeBilling";
import { AUTHENTICATOR_MODES } from "../fakes/fakeSecurity";
import { SAMPLE_NAMES } from "../sampleData/sampleFile";
import { SKIN_TONES } from "../syntheticSkin/scene";

/** A switch with fixed options, the first of which is its default. */
function defineOptions<const Options extends readonly [string, ...string[]]>(
  options: Options,
): z.ZodDefault<z.ZodEnum<{ [Option in Options[number]]: Option }>> {
  return z.enum(options).default(options[0] as never);
}

function defineRange(range: { min: number; max: number; step: number }): z.ZodCoercedNumber {
  return z.coerce.number().min(range.min).max(range.max).meta({ step: range.step });
}

const PERMISSION_OPTIONS = ["granted", "denied", "undetermined"] as const;

/** Each key is also a query parameter. */
export const switchesSchema = z.object({
  sample: defineOptions(["keep", ...SAMPLE_NAMES]),
  pro: defineOptions(["keep", "none", "subscription", "lifetime"]),
  billing: defineOptions(BILLING_MODES),
  date: z.iso.date().or(z.literal("")).default(""),
  storage: defineOptions(["available", "full"]),
  database: defineOptions(["healthy", "unreadable", "tooNew"]),
  reads: defineOptions(["normal", "slow", "paused", "failing"]),
  output: defineOptions(["working", "printFailing", "shareFailing"]),
  authenticator: defineOptions(AUTHENTICATOR_MODES),
  notificationPermission: defineOptions(PERMISSION_OPTIONS),
  cameraPermission: defineOptions(PERMISSION_OPTIONS),
  camera: defineOptions(["fake", "failing", "real"]),
  tone: z.enum(SKIN_TONES).default("light"),
  coin: defineOptions(["none", "silver", "copper", "bimetal"]),
  growthPct: defineRange({ min: -50, max: 100, step: 5 }).default(0),
  light: defineRange({ min: 0.02, max: 2.5, step: 0.02 }).default(1),
  distanceMm: defineRange({ min: 8, max: 150, step: 1 }).default(20),
  offset: defineRange({ min: -0.4, max: 0.4, step: 0.05 }).default(0),
  blur: defineRange({ min: 0, max: 0.02, step: 0.001 }).default(0),
});
export type Switches = z.infer<typeof switchesSchema>;

export const DEFAULT_SWITCHES = switchesSchema.parse({});

export function parseSwitches(query: string): Switches {
  return switchesSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}

/** Omits the switches that have their default value. */
export function formatSwitches(switches: Partial<Switches>): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(switches)) {
    if (value !== DEFAULT_SWITCHES[name as keyof Switches]) parameters.set(name, String(value));
  }
  return `?${parameters}`;
}
