import { useEffect, useState } from "react";

const NOTICEABLE_MS = 200;

/** True once `condition` has held for a moment, so that a short wait causes no flicker. */
export function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return setLasted(false);
    const timer = setTimeout(() => setLasted(true), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && lasted;
}
