import { t } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import BookOpen from "lucide-react-native/icons/book-open";
import Calendar from "lucide-react-native/icons/calendar";
import Hash from "lucide-react-native/icons/hash";
import MapPin from "lucide-react-native/icons/map-pin";
import PanelTop from "lucide-react-native/icons/panel-top";
import Pencil from "lucide-react-native/icons/pencil";
import Tag from "lucide-react-native/icons/tag";
import TextIcon from "lucide-react-native/icons/type";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { ChoiceRow } from "@/components/ui/choice-row";
import { Group, Row } from "@/components/ui/group";
import { Segmented } from "@/components/ui/segmented";
import type { DateOrder } from "@/core/importers/dates";
import { type Role, withColumn } from "@/core/importers/table/columns";
import type { Layout, Table } from "@/core/importers/table/table";
import { cutTo } from "@/core/text/characters";

const NO_COLUMN = -1;

/** A column's name in the header, or else its number and its first cell. */
export function columnName(table: Table, { hasHeader }: Layout, column: number): string {
  const cell = cutTo(table.rows[table.headerAt]?.[column] ?? "", 40);
  const number = column + 1;
  if (hasHeader && cell) return cell;
  return cell ? t`Column ${number}: ${cell}` : t`Column ${number}`;
}

interface QuestionProps {
  layout: Layout;
  onChange(layout: Layout): void;
}

export function ColumnQuestions(props: QuestionProps & { table: Table }): ReactElement {
  const { table, layout, onChange } = props;
  const { t } = useLingui();
  const options = [
    ...(table.rows[table.headerAt] ?? []).map((_, value) => ({
      value,
      label: columnName(table, layout, value),
    })),
    { value: NO_COLUMN, label: t`No column` },
  ];
  const choice = (role: Role) => ({
    options,
    value: layout.columns[role] ?? NO_COLUMN,
    onChange(column: number) {
      const columns = withColumn(layout.columns, role, column === NO_COLUMN ? undefined : column);
      onChange({ ...layout, columns });
    },
  });
  const { columns } = layout;
  const hasFreeColumn = Object.keys(columns).length < options.length - 1;
  const rarer = [
    { role: "author", icon: User, label: t`Author` },
    { role: "comment", icon: Pencil, label: t`Your comment` },
    {
      role: "tags",
      icon: Hash,
      label: "type" in columns ? t`Tags` : t`Tags, the first as the type`,
    },
    { role: "place", icon: MapPin, label: t`Page or location` },
  ] as const;
  return (
    <Group label={t`Columns`}>
      <ChoiceRow icon={TextIcon} label={t`Text`} {...choice("text")} />
      <ChoiceRow icon={Tag} label={t`Type`} {...choice("type")} />
      <ChoiceRow icon={BookOpen} label={t`Source`} {...choice("source")} />
      <ChoiceRow icon={Calendar} label={t`Date`} {...choice("date")} />
      {rarer
        .filter(({ role }) => role in columns || (hasFreeColumn && "text" in columns))
        .map(({ role, icon, label }) => (
          <ChoiceRow key={role} icon={icon} label={label} {...choice(role)} />
        ))}
      <ChoiceRow
        icon={PanelTop}
        label={t`First row`}
        options={[
          { value: true, label: t`Names the columns` },
          { value: false, label: t`Is a note` },
        ]}
        value={layout.hasHeader}
        onChange={(hasHeader) => onChange({ ...layout, hasHeader })}
      />
    </Group>
  );
}

export function DateQuestion(props: QuestionProps & { example: string }): ReactElement {
  const { example, layout, onChange } = props;
  const { t } = useLingui();
  const question = t`In ${example}, which comes first?`;
  return (
    <Group label={t`Dates`}>
      <Row icon={Calendar} label={question}>
        <Segmented<DateOrder | "">
          label={question}
          options={[
            { value: "day-first", label: t`The day` },
            { value: "month-first", label: t`The month` },
          ]}
          value={layout.dateOrder ?? ""}
          onChange={(order) => onChange({ ...layout, dateOrder: order || undefined })}
        />
      </Row>
    </Group>
  );
}
