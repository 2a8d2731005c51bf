export const OWED_SCRUB = `
  -- Has a row from the erasing of text until the file has been written anew.
  CREATE TABLE owed_scrub (retries INTEGER NOT NULL)
`;
