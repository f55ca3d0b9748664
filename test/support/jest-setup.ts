import { cleanupAsync, configure } from "@testing-library/react-native/pure";
import "react-native-gesture-handler/jestSetup";

configure({ asyncUtilTimeout: 20_000 });

// The library's own cleanup yields to timers first, so a query that is still loading would render after its test.
afterEach(cleanupAsync);

jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
