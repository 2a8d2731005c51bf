import type { ReactNode } from "react";
import type { Piece } from "@/core/text/highlight";
import { CardSpan } from "./card-text";

export function hasMatch(pieces: Piece[]): boolean {
  return pieces.some(({ matched }) => matched);
}

/** The content of a text, with what a search found highlighted. */
export function highlighted(pieces: Piece[]): ReactNode {
  if (!hasMatch(pieces)) return pieces[0]?.text;
  return pieces.map(({ text, matched }, index) =>
    matched ? (
      // biome-ignore lint/suspicious/noArrayIndexKey: pieces have no identity but their place
      <CardSpan key={index} testID="match" className="bg-accent text-on-accent">
        {text}
      </CardSpan>
    ) : (
      text
    ),
  );
}
