import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

const PETALS_PATH =
  "M-2.4-3.2A2.8 2.8 0 1 1 2.4-3.2A2.8 2.8 0 1 1 3.8 1.2A2.8 2.8 0 1 1 0 4A2.8 2.8 0 1 1-3.8 1.2A2.8 2.8 0 1 1-2.4-3.2Z";

type SmallFlowerProps = { petal: string; center: string };

/** Five petals with a radius of about 7. */
export function SmallFlower({ petal, center }: SmallFlowerProps): ReactNode {
  return (
    <>
      <Path d={PETALS_PATH} fill={petal} />
      <Circle r={2.4} fill={center} />
    </>
  );
}
