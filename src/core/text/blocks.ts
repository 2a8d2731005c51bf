import { type Sections, withoutPencils } from "./sections";
import { findTodos, type TodoLine } from "./todos";

/** What is drawn as one piece: a to-do's line, or all the lines between two to-dos. */
export interface Block {
  text: string;
  /** Its positions are those in the whole note. */
  todo?: TodoLine;
}

/** `offset` is where `text` starts in its note. */
function splitAtTodos(text: string, offset: number): Block[] {
  const blocks: Block[] = [];
  let done = 0;
  function addProse(lines: string): void {
    if (lines !== "") blocks.push({ text: lines.replace(/\r?\n$/, "") });
  }
  for (const todo of findTodos(text, offset)) {
    addProse(text.slice(done, todo.start - offset));
    blocks.push({ text: todo.text, todo });
    const end = todo.end - offset;
    done = end + (text[end] === "\r" ? 2 : 1);
  }
  addProse(text.slice(done));
  return blocks;
}

export function passageBlocks({ passage }: Sections): Block[] {
  return splitAtTodos(passage, 0);
}

export function commentBlocks({ passage, comment, commentAt }: Sections): Block[] {
  const blocks = splitAtTodos(comment, commentAt);
  // A note that is only a pencil would else look empty.
  if (withoutPencils(comment) === "") return passage === "" ? blocks : [];
  return blocks.map((block) => (block.todo ? block : { text: withoutPencils(block.text) }));
}
