import { create } from "zustand";

/**
 * When the highest note in view was created. It is kept apart from the list, so that scrolling
 * draws the date heading again and nothing else.
 */
export const useTopNote = create<{ createdAt?: string }>(() => ({}));
