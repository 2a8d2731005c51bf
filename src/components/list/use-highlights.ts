import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { searchTerms } from "@/core/text/fold";

/** A card's margins, the widest column, and a wide letter at the usual text size, in dp. */
const [CARD_INSET, COLUMN_WIDTH, LETTER_WIDTH] = [62, 640, 10];

/** What a card needs to show why a search found it. */
export interface Highlights {
  /** The folded words to mark in the text, and in the source. */
  terms: string[];
  sourceTerms: string[];
  /** About how many letters fit on a line. */
  columns: number;
}

export function useHighlights(search: string | undefined, inSources: boolean): Highlights {
  const { width, fontScale } = useWindowDimensions();
  const columns = (Math.min(width, COLUMN_WIDTH) - CARD_INSET) / (LETTER_WIDTH * fontScale);
  return useMemo(() => {
    const terms = searchTerms(search ?? "");
    return { terms, sourceTerms: inSources ? terms : [], columns };
  }, [search, inSources, columns]);
}
