import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import type { Palette } from "@/lib/palette";
import { usePalette } from "@/providers/theme-provider";

interface IconProps {
  glyph: LucideIcon;
  tone?: keyof Palette;
  size?: number;
}

export function Icon({ glyph: Glyph, tone = "ink", size = 20 }: IconProps): ReactElement {
  return <Glyph aria-hidden color={usePalette()[tone]} size={size} style={{ flexShrink: 0 }} />;
}
