export interface FileSharing {
  /** Offers a CSV file through the share sheet. */
  shareCsvFile: (fileName: string, text: string) => Promise<void>
}
