import { useRef, useState } from "react";
import { useQuestion } from "@/stores/question-store";

/**
 * Whether a control's command is under way, and the function that runs it. That function ignores
 * another tap meanwhile. While a question is open, it is the app that waits and not the person.
 */
export function useWaiting(): [boolean, (command: () => Promise<unknown>) => void] {
  const [running, setRunning] = useState(false);
  // Two taps can come before the state is drawn.
  const started = useRef(false);
  const waiting = useQuestion(({ open }) => running && open === null);

  function run(command: () => Promise<unknown>): void {
    if (started.current) return;
    started.current = true;
    setRunning(true);
    void command().finally(() => {
      started.current = false;
      setRunning(false);
    });
  }
  return [waiting, run];
}
