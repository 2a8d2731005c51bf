// The library calls these as plain functions, which the React Compiler's hooks would not survive.
"use no memo";

import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { PixelRatio } from "react-native";
import { FlexWidget, type HexColor, SvgWidget, TextWidget } from "react-native-android-widget";
import type { Snapshot, WidgetNote } from "@/core/widget/snapshot";
import type { Palette } from "@/lib/palette";

const MOST_LINES = 6;
const LINE_HEIGHT = 21;
/** The side of the refresh button, and so the height of its row. */
const TARGET = 48;
const MARGIN = 16;

interface CardProps {
  link: string;
  label: string;
  palette: Palette;
  children: ReactElement | ReactElement[];
}

function Card({ link, label, palette, children }: CardProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: `notecapture://${link}` }}
      accessibilityLabel={label}
      style={{
        width: "match_parent",
        height: "match_parent",
        borderRadius: 20,
        backgroundColor: palette.card,
      }}
    >
      {children}
    </FlexWidget>
  );
}

function Invitation({ text, palette }: { text: string; palette: Palette }): ReactElement {
  return (
    <Card link="new" label={text} palette={palette}>
      <TextWidget
        text={text}
        style={{
          width: "match_parent",
          height: "match_parent",
          padding: MARGIN,
          textAlign: "center",
          fontSize: 16,
          fontWeight: "600",
          color: palette.accentInk,
        }}
      />
    </Card>
  );
}

function refreshIcon(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 48 48"><path d="M32 26a8 8 0 1 1-2-8l2 2m0-5v5h-5" fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}

function TypeRow({ type, palette }: { type: WidgetNote["type"]; palette: Palette }): ReactElement {
  const color = (type?.color ?? palette.outline) as HexColor;
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: MARGIN,
      }}
    >
      <FlexWidget
        style={{ width: 10, height: 10, borderRadius: 5, marginRight: 8, backgroundColor: color }}
      />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <TextWidget
          text={type?.name ?? t`No type`}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 13, fontWeight: "500", color: palette.faint }}
        />
      </FlexWidget>
      <SvgWidget
        svg={refreshIcon(palette.faint)}
        clickAction="SHOW_ANOTHER"
        accessibilityLabel={t`Show another note`}
        style={{ width: TARGET, height: TARGET }}
      />
    </FlexWidget>
  );
}

/** The widget is a picture of a fixed size, so a line that does not fit would be sliced. */
function linesIn(height: number): number {
  const room = (height - TARGET - MARGIN / 2) / (LINE_HEIGHT * PixelRatio.getFontScale());
  return Math.max(1, Math.min(MOST_LINES, Math.floor(room)));
}

interface NoteWidgetProps {
  snapshot: Snapshot;
  palette: Palette;
  height: number;
}

export function NoteWidget({ snapshot, palette, height }: NoteWidgetProps): ReactElement {
  const [note] = snapshot.notes;
  if (!note) {
    const text = snapshot.hasOtherTypes ? t`No notes of this type yet` : t`Add your first note`;
    return <Invitation text={text} palette={palette} />;
  }
  return (
    <Card link={`note/${note.id}`} label={note.text} palette={palette}>
      <TypeRow type={note.type} palette={palette} />
      <TextWidget
        text={note.text}
        maxLines={linesIn(height)}
        truncate="END"
        style={{
          width: "match_parent",
          paddingHorizontal: MARGIN,
          fontSize: 16,
          lineHeight: LINE_HEIGHT,
          color: palette.ink,
        }}
      />
    </Card>
  );
}
