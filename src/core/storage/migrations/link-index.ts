/** Finds the notes that start as a shared text does, whatever tracking follows in their links. */
export const LINK_INDEX = `
  CREATE INDEX linked_texts_by_start ON note_texts (substr(body, 1, 64)) WHERE instr(body, '://') > 0
`;
