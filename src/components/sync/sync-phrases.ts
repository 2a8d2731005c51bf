import { t } from "@lingui/core/macro";
import type { AddressProblem } from "@/core/sync/address";
import type { SyncResult } from "@/core/sync/exchange";
import type { HostResult, HostState, StopReason } from "@/core/sync/host";
import { MAX_SYNC_MEGABYTES, type SyncFailure } from "@/core/sync/sync-error";
import { describeCause } from "@/lib/failures";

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
    failed: t`Not synced`,
  }[status];
}

export function describeStop(reason: StopReason): string {
  return {
    asked: t`No device can join now.`,
    idle: t`No device joined for 10 minutes.`,
    "wrong-codes": t`A wrong pairing code was tried 3 times.`,
    network: t`This device could not host on this Wi-Fi.`,
  }[reason];
}

export function describeFailure({ problem, cause = "unexpected" }: SyncFailure): string {
  const reason = describeCause(cause);
  return {
    unreachable: t`Device not reachable. Check both are on the same Wi-Fi.`,
    "cannot-listen": describeStop("network"),
    "wrong-code": t`Pairing code incorrect`,
    "last-wrong-code": t`Pairing code incorrect. That was the third try, so the host has stopped. Start it again for a new code.`,
    "update-this": t`The other device has a newer version of the app. Update it on this device, then sync again.`,
    "update-other": t`The other device has an older version of the app. Update it there, then sync again.`,
    "too-many-pairings": t`The host has had too many attempts to pair. Stop it, and start it again for a new code.`,
    "bad-reply": t`The answer was damaged, or did not come from a host with this code. Check the address, then sync again.`,
    damaged: t`A message was damaged on its way. Nothing is lost: sync again to finish.`,
    interrupted: t`The sync was cut off. Nothing is lost: sync again to finish.`,
    cancelled: t`The sync was cancelled. Nothing is lost: sync again to finish.`,
    "too-large": t`There is more than ${MAX_SYNC_MEGABYTES} MB to send, which is too much for a sync. In Settings, use Export on one device and Import on the other.`,
    "host-failed": t`The other device could not save the notes. It reports: ${reason}`,
    "save-failed": t`This device could not save the notes. ${reason}`,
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
