import { open, stat } from "node:fs/promises";
import type { PickedFile } from "@/core/files/picked-file";

export async function fileOnDisk(path: string): Promise<PickedFile> {
  const { size } = await stat(path);
  return {
    size,
    async read(start, end) {
      const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
      const handle = await open(path);
      try {
        const { bytesRead } = await handle.read(bytes, 0, bytes.length, start);
        return bytes.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
  };
}
