/*
 * A covered screen keeps its layout on a phone. React Navigation's web views remove it, so FlashList
 * would measure every row as 0 px high and mount all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
