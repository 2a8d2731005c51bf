import { create } from "zustand";

interface ListState {
  /** Null while the search field is closed. Unlike the filters, it does not outlive the app. */
  search: string | null;
  /** Goes up each time the list should return to its top. */
  topRequests: number;
}

export const useListState = create<ListState>(() => ({ search: null, topRequests: 0 }));

export function setSearch(search: string | null): void {
  useListState.setState({ search });
}

export function requestListTop(): void {
  useListState.setState(({ topRequests }) => ({ topRequests: topRequests + 1 }));
}
