import { typeNameSchema } from "../library/records";
import { labelKey } from "../text/fold";

/** In each of the app's languages, since a type's name outlives a change of language. */
const NO_TYPE_NAMES = ["No type", "无类型"].map(labelKey);
const ALL_NAMES = ["All", "全部"].map(labelKey);

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

const isAmong = (names: string[], name: string): boolean =>
  names.includes(labelKey(name.replace(INVISIBLE, "")));

export function meansAllTypes(name: string): boolean {
  return isAmong(ALL_NAMES, name);
}

/**
 * A type of such a name could not be told from the chips "No type" and "All", so a note that is
 * given the name gets no type. One that is stored already, or comes from an export or a peer, is kept.
 */
export function meansNoType(name: string): boolean {
  return isAmong([...NO_TYPE_NAMES, ...ALL_NAMES], name);
}

/** For a name that is given on this device. */
export const givenTypeNameSchema = typeNameSchema.refine((name) => !meansNoType(name), "reserved");
