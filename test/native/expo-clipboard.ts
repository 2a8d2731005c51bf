let content = "";

export const getStringAsync = async () => content;

export const hasStringAsync = async () => content !== "";

export async function setStringAsync(text: string) {
  content = text;
  return true;
}

export function resetClipboard() {
  content = "";
}
