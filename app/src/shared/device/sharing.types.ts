/** A file to hand to the person: one to download, or text that the app already holds. */
export type FileToShare = { name: string; mime: string } & ({ url: string } | { text: string });

/** `copied` means that the link went to the clipboard, which the person has to be told. */
export type LinkOutcome = 'shared' | 'copied';
