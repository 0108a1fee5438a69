import { type Href, router } from "expo-router";

let returnHref: Href | null = null;

/** Opens a sheet from the map, in place of any that are open. */
export function openSheet(href: Href): void {
  closeAllSheets();
  router.push(href);
}

/** Opens a sheet over the current one, which stays visible wherever it is taller. */
export function pushSheet(href: Href): void {
  router.navigate(href);
}

/** Replaces the current sheet, so that the map shows. The sheet at `returnTo` opens when the new one closes. */
export function replaceSheet(href: Href, returnTo: Href | null = null): void {
  returnHref = returnTo;
  router.replace(href);
}

export function closeSheet(): void {
  if (router.canGoBack()) router.back();
}

export function closeAllSheets(): void {
  returnHref = null;
  if (router.canDismiss()) router.dismissAll();
}

/** Called when the map screen regains focus, which also covers a swipe and Android's back button. */
export function openReturnSheet(): void {
  const href = returnHref;
  returnHref = null;
  if (href !== null) router.push(href);
}
