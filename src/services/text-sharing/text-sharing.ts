export interface TextSharing {
  /** Offers `text` through the share sheet. */
  shareText: (text: string) => Promise<void>
}
