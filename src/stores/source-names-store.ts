import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { sourceShortener } from "@/core/labels/short-sources";

interface SourceNames {
  sources: string[];
  shorten(source: string): string;
}

const useSourceNames = create<SourceNames>(() => ({ sources: [], shorten: sourceShortener([]) }));

/** Takes every source of a live note, since each one's short name depends on the others. */
export function setSourceNames(names: Iterable<string>): void {
  const sources = [...names];
  if (shallow(sources, useSourceNames.getState().sources)) return;
  useSourceNames.setState({ sources, shorten: sourceShortener(sources) });
}

/** For a message. What stays on the screen uses one of the hooks. */
export function shortSource(source: string): string {
  return useSourceNames.getState().shorten(source);
}

/** Draws its component again only when this one name changes. */
export function useShortSource(source: string): string {
  return useSourceNames(({ shorten }) => shorten(source));
}

export function useSourceShortener(): (source: string) => string {
  return useSourceNames(({ shorten }) => shorten);
}
