import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useState } from "react";
import { Row } from "./group";
import { type Option, OptionList } from "./option-list";
import { Sheet } from "./sheet";

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  label: string;
  options: Option<NoInfer<Value>>[];
  value: Value;
  onChange(value: Value): void;
}

/** A settings row that shows its value, and opens a sheet of the others. */
export function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactElement {
  const { icon, label, options, value, onChange } = props;
  const [open, setOpen] = useState(false);

  function pick(next: Value): void {
    setOpen(false);
    onChange(next);
  }

  const detail = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Row icon={icon} label={label} detail={detail} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <OptionList options={options} chosen={value} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
