export interface Hardware {
  /** Returns the size of the RAM, or null when the device does not report it. */
  getTotalMemoryBytes(): number | null;
}
