import { useLingui } from "@lingui/react/macro";
import { memo, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { NoteText } from "@/components/notes/note-text";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { Note } from "@/core/library/records";
import { noteCount } from "@/lib/phrases";

/** Each system's own book face. */
const SERIF = {
  fontFamily: Platform.select({
    android: "serif",
    ios: "Georgia",
    web: '"Iowan Old Style", "Palatino Linotype", Palatino, P052, Georgia, "Noto Serif", serif',
  }),
};

/** In characters. A longer title is set smaller, or it would fill the first screen. */
const SHORT_TITLE = 24;

/** Like a title page: what follows a colon is smaller, and its last part has a line of its own. */
function SourceHeading({ source, total }: { source: string; total: number }): ReactElement {
  const { t } = useLingui();
  const name = source || t`No source`;
  const [, title = name, rest] = /^(.+?(?::(?= )|：)) ?(.+)/.exec(name) ?? [];
  return (
    <View className="items-center gap-3 px-8 pt-8 pb-2">
      <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={name}
        className="max-w-full gap-1.5"
      >
        <Text
          maxFontSizeMultiplier={1.6}
          style={SERIF}
          className={title.length > SHORT_TITLE ? "text-center text-xl" : "text-center text-2xl"}
        >
          {name.slice(0, name.length - (rest?.length ?? 0))}
        </Text>
        {rest && (
          <Text style={SERIF} className="text-center">
            {rest.replace(/, (?=[^,]*$)/, ",\n")}
          </Text>
        )}
      </View>
      <Text kind="hint">{noteCount(total)}</Text>
      <View className="mt-2 h-0.5 w-10 bg-accent" />
    </View>
  );
}

interface BookNoteProps {
  note: Note;
  /** Given for the first note of a source, which then stands under that source's heading. */
  sourceTotal: number | undefined;
  onOpen(note: Note): void;
}

/** One note of a continuous text. A short rule parts it from the last, as a blank line could not. */
export const BookNote = memo(function BookNote(props: BookNoteProps): ReactElement {
  const { note, sourceTotal, onOpen } = props;
  return (
    <>
      {sourceTotal === undefined ? (
        <View className="h-px w-10 self-center bg-outline opacity-50" />
      ) : (
        <SourceHeading source={note.source} total={sourceTotal} />
      )}
      <Touch testID="read-note" className="px-6 py-6" onPress={() => onOpen(note)}>
        <NoteText note={note} look="text-lg" face={SERIF} />
      </Touch>
    </>
  );
});
