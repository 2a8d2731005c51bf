import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { classes } from "@/lib/class-names";
import type { Palette } from "@/lib/palette";
import { usePalette } from "@/providers/theme-provider";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touch, type TouchProps } from "./touch";

const buttonStyle = cva(
  "min-h-12 min-w-12 flex-row items-center justify-center gap-2 rounded-3xl",
  {
    variants: {
      look: {
        filled: "bg-accent px-6",
        tonal: "bg-tonal px-5",
        text: "px-3",
        plain: "px-3",
        danger: "px-3",
        inverse: "px-3",
      },
    },
  },
);

const TONES = {
  filled: "onAccent",
  tonal: "onTonal",
  text: "accentInk",
  plain: "ink",
  danger: "danger",
  inverse: "inverseAccent",
} satisfies Record<string, keyof Palette>;

interface ButtonProps extends TouchProps {
  label: string;
  icon?: LucideIcon;
  look?: keyof typeof TONES;
}

export function Button({
  label,
  icon,
  look = "filled",
  className,
  ...props
}: ButtonProps): ReactElement {
  const color = usePalette()[TONES[look]];
  return (
    <Touch className={classes(buttonStyle({ look }), className)} {...props}>
      {icon && <Icon glyph={icon} tone={TONES[look]} size={18} />}
      <Text kind="label" className="shrink text-center font-semibold" style={{ color }}>
        {label}
      </Text>
    </Touch>
  );
}

interface IconButtonProps extends TouchProps {
  label: string;
  icon: LucideIcon;
  tone?: keyof Palette;
}

export function IconButton({ label, icon, tone, ...props }: IconButtonProps): ReactElement {
  return (
    <Touch
      aria-label={label}
      className="size-12 items-center justify-center rounded-3xl"
      {...props}
    >
      <Icon glyph={icon} tone={tone} size={22} />
    </Touch>
  );
}
