import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import type { Option } from "@/components/ui/option-list";
import { type PickingProps, SearchList } from "@/components/ui/search-list";
import { fold, holdsAll, searchTerms } from "@/core/text/fold";

interface TypeSearchProps<Value> extends PickingProps<Value> {
  options: Option<Value>[];
}

/** A search field over a list of types. */
export function TypeSearch<Value>({ options, ...list }: TypeSearchProps<Value>): ReactElement {
  const { t } = useLingui();

  function optionsFor(typed: string): Option<Value>[] {
    const terms = searchTerms(typed);
    return terms.length === 0
      ? options
      : options.filter(({ label }) => holdsAll(fold(label), terms));
  }

  return (
    <SearchList
      label={t`Search types`}
      noMatch={t`No types match`}
      optionsFor={optionsFor}
      rows={options.length}
      {...list}
    />
  );
}
