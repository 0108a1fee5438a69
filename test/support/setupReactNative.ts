import { TextDecoder } from "node:util";
import "react-native-gesture-handler/jestSetup";

globalThis.TextDecoder = TextDecoder;

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// Jest has no layout engine; without fixed sizes FlashList renders every row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

// The worklets mock cannot run its gesture, and logs an error for each row.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => ({
  __esModule: true,
  default: ({ children }) => children,
}));
