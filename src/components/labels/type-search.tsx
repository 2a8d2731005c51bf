import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import type { Option, OptionListProps } from "@/components/ui/option-list";
import { SearchList } from "@/components/ui/search-list";
import { fold, holdsAll, searchTerms } from "@/core/text/fold";

/** A search field over a list of types. */
export function TypeSearch<Value>({ options, ...list }: OptionListProps<Value>): ReactElement {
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
