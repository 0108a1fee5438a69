import "@rnmapbox/maps/setup-jest";

import { NativeModules } from "react-native";

// Both native modules export this constant, but the library's mock lacks it.
NativeModules.RNMBXModule.EventTypes.CameraChanged = "camerachanged";
