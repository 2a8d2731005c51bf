import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { TYPE_COLORS, type TypeStyle, typeNamed } from "@/core/labels/type-commands";
import { useTypes } from "@/stores/types-store";

const STARTERS_UNTIL = 5;

/** A type with no id does not exist yet. */
type Offer = TypeStyle & { id?: string };

/**
 * The library's types, then the starters, then the form's own new type. Each keeps the place that
 * it had when the form opened, although every Save in it can change the order of use.
 */
export function useTypesOnOffer(unmade: TypeStyle | null): {
  offered: Offer[];
  unmadeOffer?: Offer;
} {
  const { t } = useLingui();
  const types = useTypes((state) => state.types);
  const starters: TypeStyle[] = [
    { name: t`Idea`, color: TYPE_COLORS[0] },
    { name: t`Quote`, color: TYPE_COLORS[1] },
    { name: t`To-do`, color: TYPE_COLORS[2] },
  ];
  const [withStarters] = useState(types.length < STARTERS_UNTIL);
  const known = [
    ...types,
    ...(withStarters ? starters.filter(({ name }) => !typeNamed(types, name)) : []),
  ];
  const sameName = unmade && typeNamed(known, unmade.name);
  const offers = unmade && !sameName ? [...known, unmade] : known;

  const [places] = useState(() => new Map(known.map(({ name }, place) => [name, place])));
  const placeOf = ({ name }: Offer): number => places.get(name) ?? places.size;
  return {
    offered: [...offers].sort((a, b) => placeOf(a) - placeOf(b)),
    unmadeOffer: sameName ?? unmade ?? undefined,
  };
}
