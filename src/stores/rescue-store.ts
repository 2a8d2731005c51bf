import { create } from "zustand";

interface RescueState {
  /** What to tell the person: that the library is damaged, or what a rescue has just brought. */
  news: "damaged" | { notes: number; texts: number } | null;
  /** A new value has the library closed, and then opened again or left closed for a rescue. */
  opening: { forRescue: boolean };
}

export const useRescue = create<RescueState>(() => ({ news: null, opening: { forRescue: false } }));

export function setRescueNews(news: RescueState["news"]): void {
  useRescue.setState({ news });
}

export function closeForRescue(): void {
  useRescue.setState({ opening: { forRescue: true } });
}

export function reopenLibrary(news: RescueState["news"] = null): void {
  useRescue.setState({ news, opening: { forRescue: false } });
}
