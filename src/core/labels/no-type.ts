import { typeNameSchema } from "../library/records";
import { labelKey } from "../text/fold";

/** "No type" in each of the app's languages, since a type's name outlives a change of language. */
const NAMES = ["No type", "无类型"].map(labelKey);

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** A type of such a name could not be told from having none. One from a file or a peer is kept. */
export function meansNoType(name: string): boolean {
  return NAMES.includes(labelKey(name.replace(INVISIBLE, "")));
}

/** For a name that is given on this device. */
export const givenTypeNameSchema = typeNameSchema.refine((name) => !meansNoType(name), "reserved");
