import type { OnProgress } from "./progress";

export interface Undoable {
  /** How many notes changed. */
  count: number;
  undo(onProgress?: OnProgress): Promise<unknown>;
}
