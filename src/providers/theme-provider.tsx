import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { createContext, type ReactElement, type ReactNode, use, useMemo } from "react";
import { useColorScheme } from "react-native";
import { type Palette, WARM_PALETTES } from "@/lib/palette";
import { ThemeScope } from "@/platform/theme-scope";
import { wallpaperPalette } from "@/platform/wallpaper-palette";
import { useSettings } from "@/stores/settings-store";

const PaletteContext = createContext<Palette>(WARM_PALETTES.light);

/** For colours that a class name cannot carry, such as an icon's. */
export function usePalette(): Palette {
  return use(PaletteContext);
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const choice = useSettings((settings) => settings.theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? system : choice;
  const palette = useMemo(() => wallpaperPalette(scheme) ?? WARM_PALETTES[scheme], [scheme]);
  const barIcons = scheme === "dark" ? "light" : "dark";
  return (
    <PaletteContext value={palette}>
      <StatusBar style={barIcons} />
      <NavigationBar style={barIcons} />
      <ThemeScope choice={choice} scheme={scheme} palette={palette}>
        {children}
      </ThemeScope>
    </PaletteContext>
  );
}
