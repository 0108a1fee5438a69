import { createContext } from "react";

/**
 * "content" fits the content and "full" fills the screen. A number is the fraction of the screen at which
 * the sheet opens, and it can be dragged up to full height.
 */
export type SheetSize = "content" | "full" | number;

/** Sizes by expo-router route name. "fullScreen" is a modal screen, such as the camera, instead of a sheet. */
export type SheetRoutes = Readonly<Record<string, SheetSize | "fullScreen">>;

export const SheetSizeContext = createContext<SheetSize>("full");
