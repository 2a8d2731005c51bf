import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { NoteStore } from "@/core/note-store";
import { useRescue } from "@/stores/rescue-store";
import { closeLibrary, DAMAGED, type OpenFailure, openLibrary } from "./open-library";

const StoreContext = createContext<NoteStore | null>(null);

// Android can end the app's activity and mount it again in the same JavaScript runtime.
let lastClosed: Promise<void> = Promise.resolve();

export function useNoteStore(): NoteStore {
  const store = use(StoreContext);
  if (!store) throw new Error("useNoteStore needs a LibraryProvider above it.");
  return store;
}

interface LibraryProviderProps {
  renderFailure(failure: OpenFailure): ReactNode;
  children: ReactNode;
}

export function LibraryProvider({ renderFailure, children }: LibraryProviderProps): ReactNode {
  const [opened, setOpened] = useState<NoteStore | OpenFailure>();
  const request = useRescue((state) => state.opening);
  useEffect(() => {
    const opening = lastClosed.then<NoteStore | OpenFailure>(() =>
      request.forRescue ? DAMAGED : openLibrary(),
    );
    void opening.then(setOpened);
    return () => {
      setOpened(undefined);
      lastClosed = opening.then(closeLibrary);
    };
  }, [request]);

  if (!opened) return null;
  if (!(opened instanceof NoteStore)) return renderFailure(opened);
  return <StoreContext value={opened}>{children}</StoreContext>;
}
