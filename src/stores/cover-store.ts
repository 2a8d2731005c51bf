import { useEffect } from "react";
import { create } from "zustand";

const useCovers = create<{ count: number }>(() => ({ count: 0 }));

/** Marks the screens as covered for as long as the calling sheet or dialog is mounted. */
export function useCoverScreens(): void {
  useEffect(() => {
    useCovers.setState(({ count }) => ({ count: count + 1 }));
    return () => useCovers.setState(({ count }) => ({ count: count - 1 }));
  }, []);
}

export function useScreensCovered(): boolean {
  return useCovers(({ count }) => count > 0);
}
