/**
 * Keeps a covered screen's size, as a phone does. In a browser the stack hides it with
 * `display: none`, whereupon FlashList measures every row as 0 high and mounts them all.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
