export const MB = 1_048_576;

/** Text limits are in characters as a reader sees them. */
export const LIMITS = {
  name: 80,
  headline: 120,
  title: 120,
  location: 120,
  bio: 2_000,
  altText: 1_000,
  postText: 3_000,
  comment: 1_000,
  coverNote: 2_000,
  message: 4_000,
  jobDescription: 10_000,
  searchQuery: 200,
  discipline: 40,
  disciplines: 7,
  skill: 60,

  handleMin: 3,
  handleMax: 30,
  businessProfiles: 5,
  postAttachments: 10,
  pageSize: 20,
  pageSizeMax: 50,

  imageBytes: 50 * MB,
  imagePixels: 120_000_000,
  videoBytes: 200 * MB,
  videoSeconds: 180,
  documentBytes: 25 * MB,
  accountUploadBytes: 5 * 1024 * MB,

  deletionGraceDays: 30,
} as const;
