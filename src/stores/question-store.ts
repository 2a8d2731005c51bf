import { create } from "zustand";

export interface Question {
  title: string;
  detail: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** The label of the button that does not; "Cancel" unless given. */
  refusal?: string;
  /** A third button. It answers no, and then runs. */
  alternative?: { label: string; run(): void };
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer(confirmed: boolean): void;
}

export const useQuestion = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

/** Answers no to the open question, if there is one. */
export function withdrawQuestion(): void {
  useQuestion.getState().open?.answer(false);
}

/** Shows a confirmation dialog. One that was open already is answered no. */
export function ask(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useQuestion.setState({ open: null });
      resolve(confirmed);
    }
    useQuestion.setState({ open: { ...question, answer } });
  });
}
