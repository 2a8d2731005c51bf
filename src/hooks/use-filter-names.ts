import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Filters } from "@/core/query/filters";
import { useShortSource } from "@/stores/source-names-store";
import { useTypes } from "@/stores/types-store";

/** The active filters in words, such as "Idea, Quote · Book". Empty when there are none. */
export function useFilterNames({ typeIds, sources, search = "" }: Filters): string {
  const { t } = useLingui();
  const types = useTypes((state) => state.liveById);
  const typeNames = typeIds.map((id) => types.get(id)?.name ?? t`No type`);
  const words = search.trim();
  const quoted = words === "" || /["“]/.test(words) ? words : `“${words}”`;
  return [typeNames.join(", "), useSourcesName(sources), quoted].filter(Boolean).join(" · ");
}

/** One source's short name, or how many there are. Empty when there are none. */
export function useSourcesName(sources: string[]): string {
  const { t } = useLingui();
  const first = useShortSource(sources[0] ?? "");
  const count = sources.length;
  if (count === 0) return "";
  return count > 1 ? plural(count, { one: "# source", other: "# sources" }) : first || t`No source`;
}
