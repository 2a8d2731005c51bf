// What the flows in .maestro expect to find on the emulator.

export const FOLDER = "flows";
export const LIBRARY_FILE = "library.echonotes";
export const SHARED_TEXT = "Tides keep no diary";

function record(number: number, date: Date): { id: string } & Record<string, unknown> {
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
  return { id, createdAt: date, updatedAt: date, deleted: false };
}

/** An export with "Fragment 1" to "Fragment 240": 20 in each month of 2024, the odd ones ideas. */
export function libraryExport(): string {
  const start = new Date("2024-01-01");
  const types = ["Idea", "Quote"].map((name, index) => ({
    ...record(1000 + index, start),
    name,
    color: "#d97706",
  }));
  const notes = Array.from({ length: 240 }, (_, index) => ({
    ...record(index + 1, new Date(Date.UTC(2024, Math.floor(index / 20), 2 + (index % 20)))),
    body: `Fragment ${index + 1}`,
    typeId: types[index % 2]?.id,
    source: "",
    deviceId: "flows",
  }));
  const head = { format: "notes-export", version: 1, exportedAt: new Date(), deviceId: "flows" };
  return JSON.stringify({ ...head, types, notes });
}
