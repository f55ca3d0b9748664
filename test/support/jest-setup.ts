import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

configure({ asyncUtilTimeout: 20_000 });

jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
