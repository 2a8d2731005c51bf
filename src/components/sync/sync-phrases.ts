import { t } from "@lingui/core/macro";
import type { AddressProblem } from "@/core/sync/address";
import type { SyncResult } from "@/core/sync/exchange";
import type { HostResult, HostState, StopReason } from "@/core/sync/host";
import type { JoinProblem } from "./use-join";

export function describeJoinResult({ received, sent, conflicts }: SyncResult): string {
  return conflicts > 0
    ? t`Received ${received}, sent ${sent}, conflicts resolved ${conflicts}`
    : t`Received ${received}, sent ${sent}`;
}

export function describeHostResult({ received, conflicts }: HostResult): string {
  return conflicts > 0
    ? t`Received ${received}, conflicts resolved ${conflicts}`
    : t`Received ${received}`;
}

export function describeHostStatus(status: HostState["status"]): string {
  return {
    waiting: t`Waiting`,
    connected: t`Connected`,
    done: t`Done`,
    failed: describeJoinProblem("save-failed"),
  }[status];
}

export function describeStop(reason: StopReason): string {
  return {
    asked: t`No device can join now.`,
    idle: t`No device joined for 10 minutes.`,
    "wrong-codes": t`A wrong pairing code was tried 3 times.`,
    network: t`This device could not listen on the Wi-Fi.`,
  }[reason];
}

export function describeJoinProblem(problem: JoinProblem): string {
  return {
    unreachable: t`Device not reachable. Check both are on the same Wi-Fi.`,
    "wrong-code": t`Pairing code incorrect`,
    "bad-reply": t`The answer did not come from a host with this code. Check the address, and that both apps are up to date.`,
    interrupted: t`The sync was cut off. Nothing is lost: sync again to finish.`,
    "too-large": t`There is more to send than the other device accepts.`,
    "host-failed": t`The other device could not save. Check that it has free space, then sync again.`,
    "save-failed": t`This device could not save. Check that it has free space, then sync again.`,
    "still-different": t`Notes changed during the sync. Sync again to finish.`,
  }[problem];
}

export function describeAddressProblem(problem: AddressProblem): string {
  return {
    "not an address": t`Enter the address that the other device shows, such as 192.168.1.23.`,
    "not private": t`This is not a private Wi-Fi address. Those start with 192.168, 10, or 172.16 to 172.31.`,
    "not a port": t`A port is a number from 1 to 65535.`,
  }[problem];
}
