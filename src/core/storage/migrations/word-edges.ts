/**
 * The fold now keeps the dashes between words, and the search bits know whole words. Every text is
 * folded again after the start, and the bits are made again from that.
 */
export const WORD_EDGES = `
  DELETE FROM search_index;
  DELETE FROM refolding;
  INSERT INTO refolding SELECT seq FROM note_search ORDER BY seq DESC LIMIT 1
`;
