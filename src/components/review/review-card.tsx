import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { Byline } from "@/components/notes/byline";
import { NoteText } from "@/components/notes/note-text";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { Note } from "@/core/library/records";
import { fitsIn } from "@/core/text/characters";
import { shortenLinks } from "@/core/text/glance";
import { withoutReferences } from "@/core/text/sections";
import { useCardMotion } from "./use-card-motion";

/** Up to this many characters, a note is set large. */
const SHORT_NOTE = 200;

interface ReviewCardProps {
  note: Note;
  onSwipe(): void;
}

/** The text on its face, and the type, source and dates on its back. */
export function ReviewCard({ note, onSwipe }: ReviewCardProps): ReactElement {
  const { t } = useLingui();
  const [flipped, setFlipped] = useState(false);
  const { swipe, style, turnOver } = useCardMotion(onSwipe);
  const isShort = fitsIn(shortenLinks(withoutReferences(note.body, note.source)), SHORT_NOTE);
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  // The back is short, so turning to it scrolls a long card to its top.
  const placeInText = useRef(0);

  function flip(): void {
    if (!turnOver()) return;
    if (!flipped) placeInText.current = offset.current;
    setFlipped(!flipped);
  }

  return (
    <ScrollView
      ref={scroll}
      testID="review-scroll"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      onContentSizeChange={() =>
        scroll.current?.scrollTo({ y: flipped ? 0 : placeInText.current, animated: false })
      }
      contentContainerClassName="grow px-4 py-2"
    >
      {/* Inside the scroll view: a browser ignores a touch action that is set outside one. */}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[{ flexGrow: 1 }, style]}>
          <Touch
            testID="review-card"
            aria-expanded={flipped}
            accessibilityHint={flipped ? t`Shows the text` : t`Shows the type, source and date`}
            className="grow justify-center rounded-3xl border border-hairline bg-card p-5"
            onPress={flip}
          >
            {flipped ? (
              <Byline note={note} />
            ) : (
              <NoteText
                note={note}
                look={isShort ? "text-xl" : "text-lg"}
                commentTestID="note-comment"
              />
            )}
          </Touch>
        </Animated.View>
      </GestureDetector>
      {/* In here, so that with large text it takes no room from the card. */}
      <Text kind="hint" className="pt-3 text-center">{t`Tap to flip, swipe left for another`}</Text>
    </ScrollView>
  );
}
