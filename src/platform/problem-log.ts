import AsyncStorage from "@react-native-async-storage/async-storage";
import pLimit from "p-limit";
import { Platform } from "react-native";
import { type Cause, causeOf } from "@/core/problems/cause";
import { PROBLEMS_KEPT, type Problem, parseProblems, toProblem } from "@/core/problems/problem";
import { appVersion } from "./app-config";

// Apart from the database, since a problem with the database must be recorded too.
const KEY = "problems";

const inTurn = pLimit(1);

/** Problems that a full disk kept from being stored, the latest first. The next write takes them. */
let unstored: Problem[] = [];

async function load(): Promise<Problem[]> {
  const stored = parseProblems(await AsyncStorage.getItem(KEY).catch(() => null));
  return [...unstored, ...stored].slice(0, PROBLEMS_KEPT);
}

async function add(problem: Problem): Promise<void> {
  unstored = [problem, ...unstored].slice(0, PROBLEMS_KEPT);
  await AsyncStorage.setItem(KEY, JSON.stringify(await load()));
  unstored = [];
}

/**
 * Adds a failure to Recent problems, and gives its cause. `place` is what the app was doing, and
 * `knownCause` is for a caller that knows more than the error's words tell.
 */
export function recordProblem(place: string, error: unknown, knownCause?: string): Cause {
  const version = `${appVersion()} ${Platform.OS} ${Platform.Version}`;
  const problem = toProblem(error, { time: new Date().toISOString(), place, version }, knownCause);
  inTurn(add, problem).catch(() => undefined);
  return causeOf(error);
}

/** The latest first. */
export function readProblems(): Promise<Problem[]> {
  return inTurn(load);
}
