import { getStrokePaint } from "@lovesprig/core";
import { memo, useDeferredValue, useEffect, type ReactNode } from "react";
import { useAnimatedProps, useSharedValue } from "react-native-reanimated";

import { SvgLayer } from "@/components/drawing/svg-layer";
import { AnimatedPath, EMPTY_PATH } from "@/components/editor/active-ink";
import { useStore } from "@/hooks/ui/use-store";
import type { PartnerInk, PartnerLine } from "@/services/together/PartnerInk";

const LivePath = memo(function LivePath({ line }: { line: PartnerLine }): ReactNode {
  const path = useSharedValue(line.path.getValue() ?? EMPTY_PATH);
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
  useEffect(() => {
    const updatePath = (): void => path.set(line.path.getValue() ?? EMPTY_PATH);
    updatePath();
    return line.path.subscribe(updatePath);
  }, [line, path]);
  return <AnimatedPath testID="partner-line" {...getStrokePaint(line.style)} animatedProps={animatedProps} />;
});

/** The partner's unfinished lines. Each stays until the deferred commit that draws its finished stroke. */
export function PartnerLines({ partnerInk }: { partnerInk: PartnerInk }): ReactNode {
  const currentLines = useStore(partnerInk.lines);
  const lines = new Set([...useDeferredValue(currentLines), ...currentLines]);
  return (
    <SvgLayer>
      {[...lines].map((line) => (
        <LivePath key={line.key} line={line} />
      ))}
    </SvgLayer>
  );
}
