import type { ReactElement, ReactNode } from "react";
import { Text as Span, type TextStyle, View } from "react-native";
import { Text } from "@/components/ui/text";
import type { Note } from "@/core/library/records";
import { type Block, commentBlocks, passageBlocks } from "@/core/text/blocks";
import { withoutMarkPiles } from "@/core/text/characters";
import { shortenLinks } from "@/core/text/glance";
import { readSections } from "@/core/text/sections";

/** A person's comment stands beside a line of the accent, like a remark in a book's margin. */
export const COMMENT_FRAME = "mt-4 border-accent border-l-2 pl-3.5";
export const COMMENT_TEXT = "text-base text-on-tonal opacity-85";

/** Blocks as the content of one text, with a drawn box before each to-do. */
function asRunningText(blocks: Block[]): ReactNode[] {
  return blocks.flatMap(({ text, todo }, index): ReactNode[] => {
    const lineBreak = index > 0 ? "\n" : "";
    const words = shortenLinks(withoutMarkPiles(text));
    if (!todo) return [lineBreak + words];
    const { depth, number, ticked, start } = todo;
    const box = `${lineBreak}${"\u2003".repeat(depth)}${ticked ? "☑" : "☐"} ${number && `${number} `}`;
    if (!ticked) return [box + words];
    return [
      box,
      <Span key={start} className="text-faint line-through">
        {words}
      </Span>,
    ];
  });
}

interface NoteTextProps {
  note: Pick<Note, "body" | "source">;
  /** The classes of the passage. */
  look: string;
  face?: Pick<TextStyle, "fontFamily">;
  commentTestID?: string;
}

/** All of a note with nothing in it to tap: its passage, its comment, then its references. */
export function NoteText({ note, look, face, commentTestID }: NoteTextProps): ReactElement {
  const sections = readSections(note.body, note.source);
  const comment = commentBlocks(sections);
  const references = sections.references.map(({ text }) => shortenLinks(text)).join(" · ");
  return (
    <>
      {sections.passage !== "" && (
        <Text className={look} style={face}>
          {asRunningText(passageBlocks(sections))}
        </Text>
      )}
      {comment.length > 0 && (
        <View testID={commentTestID} className={COMMENT_FRAME}>
          <Text className={COMMENT_TEXT}>{asRunningText(comment)}</Text>
        </View>
      )}
      {references !== "" && <Text className="mt-2.5 text-faint text-xs">{references}</Text>}
    </>
  );
}
