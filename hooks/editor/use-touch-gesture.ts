import { useMemo } from "react";
import { Gesture, type GestureTouchEvent, type PanGesture } from "react-native-gesture-handler";

import type { TouchRecognizer } from "@/services/editor/TouchRecognizer";
import type { Vector } from "@/services/editor/vector";

/** Passes every pointer on a view of `width` to `touches`. It is a pan because only that reports stylus pressure. */
export function useTouchGesture(touches: TouchRecognizer, width: number): PanGesture {
  return useMemo(() => {
    const createListener =
      (handleTouch: (id: number, position: Vector) => void) =>
      ({ changedTouches }: GestureTouchEvent) => {
        for (const { id, x, y } of changedTouches) handleTouch(id, { x: x / width, y: y / width });
      };
    return Gesture.Pan()
      .withTestId("ink")
      .runOnJS(true)
      .onBegin(({ stylusData }) => touches.pressure.setValue(stylusData?.pressure))
      .onUpdate(({ stylusData }) => touches.pressure.setValue(stylusData?.pressure))
      .onTouchesDown(createListener((id, position) => touches.addPointer(id, position)))
      .onTouchesMove(createListener((id, position) => touches.movePointer(id, position)))
      .onTouchesUp(
        createListener((id, position) => {
          touches.movePointer(id, position);
          touches.removePointer(id);
        }),
      )
      .onTouchesCancelled(createListener((id) => touches.removePointer(id, true)))
      .onFinalize(() => {
        touches.removeAllPointers();
        touches.pressure.setValue(undefined);
      });
  }, [touches, width]);
}
