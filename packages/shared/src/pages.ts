/** The server's web pages, which the app links to. */
export const PAGE_PATHS = { privacy: '/privacy', deleteAccount: '/delete-account' } as const;
