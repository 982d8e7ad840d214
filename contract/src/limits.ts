export const LIMITS = {
  titleLength: 120,
  noteLength: 2_000,
  newsBodyLength: 50_000,
  passwordMinLength: 12,
  passwordMaxLength: 500,
  codeLength: 8,
  steps: 30,
  pageSize: 200,
  rangeDays: 366,
  yearsAhead: 3,
  /** Citizens or dates that one request may plan for. */
  planTargets: 50,
  /** Items that copying a day may create. */
  copiedItems: 2_000,
  imageMegabytes: 20,
  imageMegapixels: 200,
  documentMegabytes: 50,
  videoMegabytes: 500,
} as const;
