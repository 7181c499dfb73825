/*
 * A phone keeps the layout of an inactive screen. With the browser's `display: none`, its list rows measure
 * 0 high, and FlashList then renders every row to fill the viewport.
 */
#root [style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
