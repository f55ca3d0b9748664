import { Store } from "@/services/async/Store";

import { addVectors, getAngleDegrees, getLength, scaleVector, subtractVectors, type Vector } from "./vector";

// Distances are in note widths.
const TAP_SLOP = 0.02;
/** A drag that has travelled this far is never reinterpreted because another pointer lands. */
const COMMIT_DISTANCE = 0.07;
/** How far both of two pointers that landed separately must move to become a pinch. */
const LATE_PINCH_DISTANCE = 0.04;
/** Two pointers that land within this interval are a pinch, even if only one moves. */
const PINCH_INTERVAL_MS = 150;
/** A pointer that stays still for longer is a resting hand, not a tap. */
const MAX_TAP_DURATION_MS = 900;

export type DragHandler = {
  /** `isTap` is true until the pointer has left the tap slop. */
  move: (position: Vector, isTap: boolean) => void;
  finish: (isTap: boolean) => void;
  cancel: () => void;
};

/** Each value is relative to the start of the pinch. */
export type PinchChange = { scaleFactor: number; rotationDegrees: number; translation: Vector };
export type PinchHandler = { move: (change: PinchChange) => void; finish: () => void };

export type TouchHandlers = {
  beginDrag: (position: Vector) => DragHandler;
  beginPinch: (focus: Vector) => PinchHandler;
};

/** `distance` is the farthest that the pointer has been from `origin`. */
type Pointer = { origin: Vector; position: Vector; distance: number; downTimeMs: number };
type Span = { focus: Vector; direction: Vector };
/** `earlierPointer` landed shortly before `pointer`, so either can still turn out to be the resting one. */
type Drag = { pointer: Pointer; handler: DragHandler; earlierPointer?: Pointer };
type Pinch = { pointers: [Pointer, Pointer]; initialSpan: Span; handler: PinchHandler };

function getSpan([first, second]: [Pointer, Pointer]): Span {
  return {
    focus: scaleVector(addVectors(first.position, second.position), 0.5),
    direction: subtractVectors(second.position, first.position),
  };
}

function hasMoved({ distance }: Pointer): boolean {
  return distance > TAP_SLOP;
}

/** Turns pointers into one drag or one pinch at a time. Any other pointer is a resting hand, and is ignored. */
export class TouchRecognizer {
  /** True while any pointer is down. */
  readonly isActive = new Store(false);
  /** The latest stylus pressure; undefined for a finger. */
  readonly pressure = new Store<number | undefined>(undefined);
  private readonly pointers = new Map<number, Pointer>();
  private drag: Drag | null = null;
  private pinch: Pinch | null = null;

  constructor(private readonly handlers: TouchHandlers) {}

  addPointer(id: number, position: Vector): void {
    const previousPointer = [...this.pointers.values()].at(-1);
    const pointer = { origin: position, position, distance: 0, downTimeMs: performance.now() };
    const intervalMs = previousPointer ? pointer.downTimeMs - previousPointer.downTimeMs : Infinity;
    const isSimultaneous = previousPointer && intervalMs <= PINCH_INTERVAL_MS;
    this.pointers.set(id, pointer);
    this.isActive.setValue(true);
    if (this.drag && this.drag.pointer.distance > (isSimultaneous ? COMMIT_DISTANCE : TAP_SLOP)) return;
    if (this.pinch?.pointers.some(hasMoved)) return;

    this.cancelGesture();
    for (const other of this.pointers.values()) Object.assign(other, { origin: other.position, distance: 0 });
    if (isSimultaneous) this.beginPinch([previousPointer, pointer]);
    else this.beginDrag(pointer, intervalMs <= MAX_TAP_DURATION_MS ? previousPointer : undefined);
  }

  movePointer(id: number, position: Vector): void {
    const pointer = this.pointers.get(id);
    if (!pointer || (position.x === pointer.position.x && position.y === pointer.position.y)) return;
    pointer.position = position;
    pointer.distance = Math.max(pointer.distance, getLength(subtractVectors(position, pointer.origin)));
    if (
      this.drag?.earlierPointer === pointer &&
      pointer.distance >= LATE_PINCH_DISTANCE &&
      !hasMoved(this.drag.pointer)
    ) {
      this.cancelGesture();
      this.beginDrag(pointer);
    }
    if (this.drag?.pointer === pointer) this.drag.handler.move(position, !hasMoved(pointer));
    if (this.pinch?.pointers.includes(pointer)) this.updatePinch(this.pinch);
    this.detectLatePinch();
  }

  /** With `isCancelled`, the system took the touch: what it has drawn stays, but it is no tap. */
  removePointer(id: number, isCancelled = false): void {
    const pointer = this.pointers.get(id);
    if (!pointer) return;
    this.pointers.delete(id);
    const { drag } = this;
    if (drag?.pointer === pointer) {
      this.drag = null;
      if (hasMoved(pointer)) drag.handler.finish(false);
      else if (isCancelled || performance.now() - pointer.downTimeMs > MAX_TAP_DURATION_MS) drag.handler.cancel();
      else drag.handler.finish(true);
    } else if (this.pinch?.pointers.includes(pointer)) this.cancelGesture();
    this.isActive.setValue(this.pointers.size > 0);
  }

  removeAllPointers(): void {
    for (const id of [...this.pointers.keys()]) this.removePointer(id);
  }

  private cancelGesture(): void {
    const { drag, pinch } = this;
    this.drag = null;
    this.pinch = null;
    drag?.handler.cancel();
    pinch?.handler.finish();
  }

  private beginDrag(pointer: Pointer, earlierPointer?: Pointer): void {
    this.drag = { pointer, earlierPointer, handler: this.handlers.beginDrag(pointer.origin) };
  }

  private beginPinch(pointers: [Pointer, Pointer]): void {
    const initialSpan = getSpan(pointers);
    this.pinch = { pointers, initialSpan, handler: this.handlers.beginPinch(initialSpan.focus) };
  }

  private updatePinch({ pointers, initialSpan, handler }: Pinch): void {
    const { focus, direction } = getSpan(pointers);
    handler.move({
      scaleFactor: Math.max(TAP_SLOP, getLength(direction)) / Math.max(TAP_SLOP, getLength(initialSpan.direction)),
      rotationDegrees: getAngleDegrees(initialSpan.direction, direction),
      translation: subtractVectors(focus, initialSpan.focus),
    });
  }

  /** A resting hand moves much less than the finger that draws, so a pointer that keeps pace is a second finger. */
  private detectLatePinch(): void {
    const pointer = this.drag?.pointer;
    if (!pointer || this.pressure.getValue() !== undefined) return;
    if (pointer.distance < LATE_PINCH_DISTANCE || pointer.distance > 2 * LATE_PINCH_DISTANCE) return;
    const otherPointer = [...this.pointers.values()].find(
      (candidate) => candidate !== pointer && candidate.distance >= LATE_PINCH_DISTANCE,
    );
    if (!otherPointer) return;
    this.cancelGesture();
    this.beginPinch([otherPointer, pointer]);
  }
}
