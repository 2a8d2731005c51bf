/** Far more than a library has. */
const MOST_KEPT = 20_000;

/** `job`, done once for each distinct letter. Folding one is a call into Java on Android. */
export function oncePerLetter<Result>(job: (letter: string) => Result): (letter: string) => Result {
  const results = new Map<string, Result>();
  return (letter) => {
    let result = results.get(letter);
    if (result === undefined) {
      if (results.size >= MOST_KEPT) results.clear();
      result = job(letter);
      results.set(letter, result);
    }
    return result;
  };
}
