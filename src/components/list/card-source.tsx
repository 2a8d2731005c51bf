import type { ReactElement } from "react";
import { Text } from "@/components/ui/text";
import { highlight } from "@/core/text/highlight";
import { Highlighted } from "./highlighted";

/** A source on one line, or whole if a search found something in it, so that the match is seen. */
export function CardSource({ source, terms }: { source: string; terms: string[] }): ReactElement {
  const pieces = highlight(source, terms);
  return (
    <Text
      kind="hint"
      numberOfLines={pieces.some(({ matched }) => matched) ? undefined : 1}
      className="shrink text-xs"
    >
      <Highlighted pieces={pieces} />
    </Text>
  );
}
