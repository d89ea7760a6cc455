export interface ImageDigest {
  /** Covers the dates and prayer times. */
  times: string;
  /** Covers everything that decides the image's pixels. */
  content: string;
}
