import type { ReactNode } from "react";
import { Text as Span } from "react-native";
import type { Piece } from "@/core/text/highlight";

export function hasMatch(pieces: Piece[]): boolean {
  return pieces.some(({ matched }) => matched);
}

/** The content of a text, with what a search found highlighted. */
export function highlighted(pieces: Piece[]): ReactNode {
  if (!hasMatch(pieces)) return pieces[0]?.text;
  return pieces.map(({ text, matched }, index) =>
    matched ? (
      // biome-ignore lint/suspicious/noArrayIndexKey: pieces have no identity but their place
      <Span key={index} testID="match" className="bg-accent text-on-accent">
        {text}
      </Span>
    ) : (
      text
    ),
  );
}
