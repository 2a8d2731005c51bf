import { i18n } from "@lingui/core";
import { plural, t } from "@lingui/core/macro";
import { meansAllTypes, meansNoType } from "@/core/labels/no-type";
import {
  bodySchema,
  LIMITS,
  problemWith,
  sourceSchema,
  typeNameSchema,
} from "@/core/library/records";

export function noteCount(count: number): string {
  return plural(count, { one: "# note", other: "# notes" });
}

export function changedCount(count: number): string {
  return plural(count, { one: "# note changed", other: "# notes changed" });
}

export function bodyTooLong(body: string): string | undefined {
  if (problemWith(bodySchema, body) !== "too long") return undefined;
  const limit = i18n.number(LIMITS.body);
  return t`A note can hold up to ${limit} characters.`;
}

export function sourceTooLong(source: string): string | undefined {
  if (problemWith(sourceSchema, source) !== "too long") return undefined;
  const limit = LIMITS.source;
  return t`A source can hold up to ${limit} characters.`;
}

export function typeNameProblem(name: string): string | undefined {
  if (meansAllTypes(name)) return t`“All” already stands for notes of every type.`;
  if (meansNoType(name)) return t`“No type” already stands for notes without a type.`;
  if (problemWith(typeNameSchema, name) !== "too long") return undefined;
  const limit = LIMITS.typeName;
  return t`A type name can hold up to ${limit} characters.`;
}
