import { z } from "zod";
import type { TypeResolver } from "../labels/repair";
import { SOURCE_ORDERS } from "../labels/source-order";
import { NO_TYPE } from "../library/records";
import type { Filters } from "../query/filters";

export const SPEECH_RATE = { min: 0.5, max: 2 } as const;
export const WIDGET_REFRESH_MINUTES = [30, 60, 180] as const;

// Every field has its own fallback, so a damaged one takes no other with it.
const settingsSchema = z.object({
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  language: z.enum(["system", "en", "zh-Hans"]).catch("system"),
  speechRate: z.number().min(SPEECH_RATE.min).max(SPEECH_RATE.max).catch(1),
  /** A BCP 47 tag, or "" for the device's language. */
  voiceLang: z.string().catch(""),
  lastTypeId: z.string().nullable().catch(null),
  /** The types last chosen by hand, each in its place. The greatest `turn` is the latest. */
  recentTypes: z.array(z.object({ id: z.string(), turn: z.number() })).catch([]),
  sortOrder: z.enum(["asc", "desc"]).catch("desc"),
  sourceOrder: z.enum(SOURCE_ORDERS).catch("recent"),
  activeFilters: z
    .object({
      typeIds: z.array(z.string()).catch([]),
      sources: z.array(z.string()).catch([]),
      /** The one source that 0.1.0 and 0.2.0 stored. */
      source: z.string().nullable().catch(null),
    })
    .transform(({ typeIds, sources, source }) => ({
      typeIds,
      sources: source === null ? sources : [source],
    }))
    .catch({ typeIds: [], sources: [] }),
  widgetMode: z.enum(["random", "latest"]).catch("random"),
  widgetTypeId: z.string().nullable().catch(null),
  widgetRefreshMin: z.literal(WIDGET_REFRESH_MINUTES).catch(60),
  lastHostAddress: z.string().catch(""),
  /** When the reminder to export was last dismissed, in milliseconds. */
  reminderDismissedAt: z.number().nullable().catch(null),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function parseSettings(stored: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(stored ?? "{}"));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

type TypeChoices = Pick<Settings, "lastTypeId" | "widgetTypeId"> & { activeFilters: Filters };

/** Whatever names a type follows its merge, and drops it once it is deleted. */
export function followTypes(settings: TypeChoices, resolve: TypeResolver): TypeChoices {
  const follow = (id: string | null): string | null => (id === NO_TYPE ? id : resolve(id));
  const typeIds = new Set(settings.activeFilters.typeIds.flatMap((id) => follow(id) ?? []));
  return {
    lastTypeId: resolve(settings.lastTypeId),
    widgetTypeId: follow(settings.widgetTypeId),
    activeFilters: { ...settings.activeFilters, typeIds: [...typeIds] },
  };
}

/** The filter follows sources that were renamed or merged, and drops those that were removed. */
export function followSources(filters: Filters, from: readonly string[], to: string): Filters {
  const moved = new Set(from);
  const followed = filters.sources.flatMap((source) => (moved.has(source) ? to || [] : source));
  return { ...filters, sources: [...new Set(followed)] };
}
