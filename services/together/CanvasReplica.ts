import {
  MAX_CANVAS_ELEMENT_COUNT,
  MAX_CANVAS_OPERATION_COUNT,
  type CanvasChanges,
  type CanvasElement,
  type CanvasOperation,
} from "@lovesprig/core";

import type { CanvasApi } from "@/services/api/CanvasApi";
import { RetryingTask } from "@/services/async/RetryingTask";
import { Store } from "@/services/async/Store";
import { hasErrorCode, isPermanentError, reportUnexpectedError } from "@/services/errors/errors";

import type { ContentChanges, VisibleElement } from "./canvas-content";
import type { CanvasFile, CanvasRecord } from "./CanvasFile";

/** Why this device's changes are not on the server. */
export type CanvasProblem = "full" | "quotaExceeded" | "rateLimited" | "rejected" | "unreadable";

type ReplicaDependencies = { api: CanvasApi; file: CanvasFile; coupleId: string; userId: string };

function getProblem(error: unknown): CanvasProblem | null {
  if (hasErrorCode(error, "CANVAS_FULL", "PAYLOAD_TOO_LARGE")) return "full";
  if (hasErrorCode(error, "QUOTA_EXCEEDED")) return "quotaExceeded";
  if (hasErrorCode(error, "RATE_LIMITED")) return "rateLimited";
  return isPermanentError(error) ? "rejected" : null;
}

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** This device's copy of the shared canvas: the server's elements, overlaid with the changes that it still lacks. */
export class CanvasReplica {
  /** In stacking order. */
  readonly elements = new Store<readonly VisibleElement[]>([]);
  readonly problem = new Store<CanvasProblem | null>(null);
  readonly hasSaveFailed = new Store(false);
  /** Increases whenever elements are sent or cleared. */
  readonly closureCount = new Store(0);

  private readonly syncTask = new RetryingTask(() => this.exchangeChanges());
  private readonly operationsById: Map<string, CanvasOperation>;
  private readonly clearedIds: Set<string>;
  private elementsById: Map<string, CanvasElement>;
  private sendingIds: ReadonlySet<string> = new Set();
  private revision: number;
  private lastVersion: number;
  /** The highest revision that the server has named since the latest fetch began. */
  private announcedRevision = 0;
  private shouldReload = false;
  private isStopped = false;

  constructor(
    private readonly dependencies: ReplicaDependencies,
    record: CanvasRecord,
  ) {
    this.revision = record.revision;
    this.lastVersion = record.lastVersion;
    this.elementsById = indexById(record.elements);
    this.operationsById = indexById(record.operations);
    this.clearedIds = new Set(record.clearedIds);
    this.publishElements();
  }

  hasUnsentChanges(): boolean {
    return this.operationsById.size + this.clearedIds.size > 0;
  }

  /** Changes, adds or removes elements of this user. */
  setContents(changes: ContentChanges): void {
    for (const [id, content] of changes) {
      this.lastVersion = Math.max(this.lastVersion, this.elementsById.get(id)?.version ?? 0) + 1;
      this.operationsById.set(id, { id, version: this.lastVersion, content });
    }
    this.commitChanges();
  }

  /** Removes what this device shows. What the partner has drawn meanwhile stays. */
  clearElements(): void {
    for (const { id } of this.elements.getValue()) {
      this.clearedIds.add(id);
      this.operationsById.delete(id);
    }
    this.countClosure();
    this.commitChanges();
  }

  /** Hides the elements of the notes in the outbox. */
  setSendingIds(elementIds: readonly string[]): void {
    const isNewSend = elementIds.some((id) => !this.sendingIds.has(id));
    if (!isNewSend && new Set(elementIds).size === this.sendingIds.size) return;
    this.sendingIds = new Set(elementIds);
    if (isNewSend) this.countClosure();
    this.publishElements();
  }

  /** Removes the elements of a delivered note, without waiting for the server to report that. */
  removeSentElements(elementIds: readonly string[]): void {
    this.closeElements(elementIds);
    this.shouldReload = true;
    this.commitChanges();
  }

  /** Takes the changes of a frame, and fetches them if they do not continue this copy. */
  receiveChanges(changes: CanvasChanges | Pick<CanvasChanges, "revision">): void {
    this.announcedRevision = Math.max(this.announcedRevision, changes.revision);
    if ("elements" in changes && changes.baseRevision === this.revision) {
      this.applyChanges(changes);
      this.publishElements();
    }
    if (this.announcedRevision > this.revision || this.problem.getValue() === "full") void this.syncElements();
  }

  /** Fetches the whole canvas, which also corrects a copy from before a restore of the database. */
  reloadElements(): Promise<boolean> {
    this.shouldReload = true;
    return this.syncElements();
  }

  /** Resolves to whether the server answered. Never rejects. */
  syncElements(): Promise<boolean> {
    return this.syncTask.requestRun();
  }

  /** A change of this user is saved at once. The server's need not be, because repeating an operation has no effect. */
  async saveRecord(): Promise<void> {
    if (this.isStopped) return;
    try {
      await this.dependencies.file.saveRecord({
        revision: this.revision,
        elements: [...this.elementsById.values()],
        lastVersion: this.lastVersion,
        operations: [...this.operationsById.values()],
        clearedIds: [...this.clearedIds],
      });
      this.hasSaveFailed.setValue(false);
    } catch (error) {
      reportUnexpectedError(error);
      this.hasSaveFailed.setValue(true);
    }
  }

  stop(): void {
    this.isStopped = true;
    this.syncTask.stop();
  }

  private commitChanges(): void {
    this.publishElements();
    void this.saveRecord();
    void this.syncElements();
  }

  private countClosure(): void {
    this.closureCount.setValue(this.closureCount.getValue() + 1);
  }

  private closeElements(elementIds: readonly string[]): void {
    const { userId: authorId } = this.dependencies;
    for (const id of elementIds) this.elementsById.set(id, { id, authorId, version: 0, stackIndex: 0, isClosed: true });
  }

  private publishElements(): void {
    const { elementsById, operationsById } = this;
    const placedElements = [...elementsById.values()].sort((lower, upper) => lower.stackIndex - upper.stackIndex);
    const elements: VisibleElement[] = [];
    for (const id of new Set([...placedElements.map(({ id }) => id), ...operationsById.keys()])) {
      const element = elementsById.get(id);
      const { content } = operationsById.get(id) ?? element!;
      if (content && !element?.isClosed && !this.clearedIds.has(id) && !this.sendingIds.has(id))
        elements.push({ id, content, isOwn: !element || element.authorId === this.dependencies.userId });
    }
    this.elements.setValue(elements);
  }

  private applyChanges({ baseRevision, revision, elements }: CanvasChanges): void {
    const previousElements = this.elementsById;
    if (baseRevision === 0) this.elementsById = new Map();
    for (const element of elements) {
      const previous = previousElements.get(element.id);
      // An unchanged content keeps its identity, so that it is not drawn again.
      const isUnchanged = element.content && previous?.content && previous.version === element.version;
      this.elementsById.set(element.id, isUnchanged ? { ...element, content: previous.content } : element);
    }
    this.revision = revision;
    if (elements.some(({ id, isClosed }) => isClosed && !this.sendingIds.has(id))) this.countClosure();
  }

  private async exchangeChanges(): Promise<void> {
    // Without unsent changes, it was an edit that did not fit, and the canvas has changed since.
    if (this.problem.getValue() === "full" && !this.hasUnsentChanges()) this.problem.setValue(null);
    try {
      // The API client may hold another user's token after `stop`.
      while (this.hasUnsentChanges() && !this.isStopped) {
        await (this.clearedIds.size > 0 ? this.uploadClearing() : this.uploadOperations());
        this.problem.setValue(null);
      }
    } catch (error) {
      this.problem.setValue(getProblem(error));
      if (!isPermanentError(error)) throw error;
    }
    await this.downloadChanges();
  }

  private async uploadClearing(): Promise<void> {
    const elementIds = [...this.clearedIds].slice(0, MAX_CANVAS_ELEMENT_COUNT);
    await this.dependencies.api.clearElements(elementIds);
    this.closeElements(elementIds);
    for (const id of elementIds) this.clearedIds.delete(id);
    this.shouldReload = true;
  }

  private async uploadOperations(): Promise<void> {
    const { api, coupleId } = this.dependencies;
    // Removals go first, because they can make room for the rest.
    const operations = [...this.operationsById.values()]
      .sort((left, right) => Number(Boolean(left.content)) - Number(Boolean(right.content)))
      .slice(0, MAX_CANVAS_OPERATION_COUNT);
    const changes = await api.sendOperations({ coupleId, operations });
    if (changes.baseRevision === this.revision) {
      const sentById = indexById(operations);
      const elements = changes.elements.map((element) =>
        element.isClosed ? element : { ...element, content: sentById.get(element.id)?.content },
      );
      this.applyChanges({ ...changes, elements });
    } else {
      this.announcedRevision = Infinity;
      await this.downloadChanges();
    }
    for (const operation of operations)
      if (this.operationsById.get(operation.id) === operation) this.operationsById.delete(operation.id);
    this.publishElements();
  }

  private async downloadChanges(): Promise<void> {
    while ((this.shouldReload || this.announcedRevision > this.revision) && !this.isStopped) {
      const since = this.shouldReload ? 0 : this.revision;
      this.shouldReload = false;
      this.announcedRevision = 0;
      const changes = await this.dependencies.api.getChanges(since).catch((error: unknown) => {
        this.shouldReload = true;
        throw error;
      });
      // A frame can overtake the response. If a whole canvas then undoes it, `announcedRevision` repeats the loop.
      if (changes.baseRevision === 0 || changes.revision > this.revision) this.applyChanges(changes);
      this.publishElements();
    }
  }
}
