import { useLingui } from "@lingui/react/macro";
import { type ReactElement, type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import {
  type Address,
  type AddressProblem,
  addressSchema,
  DEFAULT_PORT,
  splitAddress,
} from "@/core/sync/address";
import { codeSchema } from "@/core/sync/pairing-code";
import { classes } from "@/lib/class-names";
import { useSettings } from "@/stores/settings-store";
import { CodeInput } from "./code-input";
import { describeAddressProblem } from "./sync-phrases";

interface TypedAddress {
  ip: string;
  port: string;
}

/** Moves a port that came with the address into its own field. */
function spread({ ip, port }: TypedAddress): TypedAddress {
  const parts = splitAddress(ip);
  return { ip: parts.ip, port: parts.port || port };
}

interface LabelledProps {
  label: string;
  className?: string;
  children: ReactNode;
}

function Labelled({ label, className, children }: LabelledProps): ReactElement {
  return (
    <View className={classes("gap-1.5", className)}>
      <Text aria-hidden kind="label">
        {label}
      </Text>
      {children}
    </View>
  );
}

interface JoinFormProps {
  busy: boolean;
  codeIsWrong: boolean;
  onJoin(address: Address, code: string): void;
  /** Sync was tapped, and the form shows what is wrong with it. */
  onInvalid(): void;
}

export function JoinForm({ busy, codeIsWrong, onJoin, onInvalid }: JoinFormProps): ReactElement {
  const { t } = useLingui();
  const lastAddress = useSettings((settings) => settings.lastHostAddress);
  const [typed, setTyped] = useState(() => spread({ ip: lastAddress, port: `${DEFAULT_PORT}` }));
  const [typedCode, setTypedCode] = useState("");
  const [triedCode, setTriedCode] = useState("");
  const [showErrors, setShowErrors] = useState(false);
  const address = addressSchema.safeParse(spread(typed));
  const code = codeSchema.safeParse(typedCode);

  function errorOf(field: keyof TypedAddress): string | undefined {
    const issue = address.error?.issues.find((each) => each.path[0] === field);
    return showErrors && issue
      ? describeAddressProblem(issue.message as AddressProblem)
      : undefined;
  }

  function changeIp(ip: string): void {
    // While it is being typed, the digits after a colon have to stay where they are.
    const pasted = ip.length > typed.ip.length + 1;
    setTyped(pasted ? spread({ ...typed, ip }) : { ...typed, ip });
  }

  function submit(): void {
    setTyped(spread(typed));
    setShowErrors(!address.success || !code.success);
    if (!address.success || !code.success) {
      onInvalid();
      return;
    }
    Keyboard.dismiss();
    setTriedCode(typedCode);
    onJoin(address.data, code.data);
  }

  return (
    <View className="gap-4">
      <View className="flex-row gap-2">
        <Labelled label={t`IP address`} className="flex-1">
          <Field
            label={t`IP address`}
            placeholder="192.168.1.23"
            inputMode="decimal"
            autoCorrect={false}
            value={typed.ip}
            error={errorOf("ip")}
            onChangeText={changeIp}
            onBlur={() => setTyped(spread)}
            onSubmitEditing={submit}
          />
        </Labelled>
        <Labelled label={t`Port`} className="w-1/3">
          <Field
            label={t`Port`}
            placeholder={`${DEFAULT_PORT}`}
            inputMode="numeric"
            value={typed.port}
            error={errorOf("port")}
            onChangeText={(port) => setTyped({ ...typed, port })}
            onSubmitEditing={submit}
          />
        </Labelled>
      </View>
      <Labelled label={t`Pairing code`}>
        <CodeInput
          label={t`Pairing code`}
          error={
            showErrors && !code.success ? t`Enter the 6 digits that the host shows.` : undefined
          }
          tried={triedCode}
          isWrong={codeIsWrong}
          onChange={(next) => {
            setTypedCode(next);
            setTriedCode("");
          }}
          onSubmit={submit}
        />
      </Labelled>
      <Button label={t`Sync`} disabled={busy} onPress={submit} />
    </View>
  );
}
