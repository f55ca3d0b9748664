import { AppRegistry, Platform } from "react-native";

import { defineExpoModule, defineReactNativeModule } from "./module-registry";

const TASK_EVENT_NAME = "TaskManager.executeTask";

export const periodicTaskOptionsByName = new Map<string, object>();
let resolvePeriodicTask: (result: number) => void;
const resolversByHeadlessTaskId = new Map<number, () => void>();

defineExpoModule("ExpoBackgroundTask", {
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name: string, options: object) => void periodicTaskOptionsByName.set(name, options),
  unregisterTaskAsync: async (name: string) => void periodicTaskOptionsByName.delete(name),
});
const taskManager = defineExpoModule("ExpoTaskManager", {
  EVENT_NAME: TASK_EVENT_NAME,
  isTaskRegisteredAsync: async (name: string) => periodicTaskOptionsByName.has(name),
  notifyTaskFinishedAsync: async (_name: string, { result }: { result: number }) => resolvePeriodicTask(result),
});

/** Runs the registered task, and resolves to whether it reported success. */
export async function runPeriodicTask() {
  const [taskName] = periodicTaskOptionsByName.keys();
  const result = await new Promise<number>((resolve) => {
    resolvePeriodicTask = resolve;
    taskManager.emit(TASK_EVENT_NAME, { executionInfo: { eventId: "1", taskName } });
  });
  return result === 1;
}

defineReactNativeModule("HeadlessJsTaskSupport", {
  notifyTaskFinished: (taskId: number) => resolversByHeadlessTaskId.get(taskId)?.(),
});

/** Resolves when the task ends. */
export function runHeadlessTask(taskName: string) {
  return new Promise<void>((resolve) => {
    const taskId = resolversByHeadlessTaskId.size;
    resolversByHeadlessTaskId.set(taskId, resolve);
    AppRegistry.startHeadlessTask(taskId, taskName, {});
  });
}

export const backgroundActions = defineReactNativeModule("RNBackgroundActions", {
  /** Those of the running foreground service or iOS background assertion. */
  activeOptions: null as { taskName: string } | null,
  /** When the Android service releases its wake lock. */
  wakeLockEndMs: 0,
  async renewWakeLock(timeoutMs: number): Promise<void> {
    this.wakeLockEndMs = Date.now() + timeoutMs;
  },
  async start(options: { taskName: string }): Promise<void> {
    this.wakeLockEndMs = Infinity;
    this.activeOptions = options;
    if (Platform.OS === "android") setTimeout(() => void runHeadlessTask(options.taskName), 0);
  },
  async stop(): Promise<void> {
    this.wakeLockEndMs = 0;
    this.activeOptions = null;
  },
});

defineExpoModule("ExpoApplication", { applicationId: "app.lovesprig" });
export const intentLauncher = defineExpoModule("ExpoIntentLauncher", { startActivity: jest.fn() });

// Tests start several simulated processes in one runtime, and the library registers its task name on each start.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).includes("called multiple times for same key")) warn(message, ...details);
};

beforeEach(() => {
  periodicTaskOptionsByName.clear();
  backgroundActions.activeOptions = null;
});
