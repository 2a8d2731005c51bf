import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { classes } from "@/lib/class-names";

/** Text in a bar grows no further with the system's text size, so that the content keeps its room. */
export const BAR_TEXT_GROWTH = 1.3;

const textStyle = cva("", {
  variants: {
    kind: {
      body: "text-base text-ink",
      title: "text-lg font-semibold text-ink",
      label: "text-sm font-medium text-ink",
      hint: "text-sm text-faint",
      error: "text-sm text-danger",
      caps: "text-xs font-semibold uppercase tracking-wider text-faint",
    },
  },
  defaultVariants: { kind: "body" },
});

export function Text({
  kind,
  className,
  ...props
}: TextProps & VariantProps<typeof textStyle>): ReactElement {
  const role = kind === "error" ? "alert" : undefined;
  return <NativeText role={role} className={classes(textStyle({ kind }), className)} {...props} />;
}
