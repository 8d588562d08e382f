declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*.ttf' {
  /** An address in a browser, and an asset's number on a phone. */
  const file: string | number;
  export default file;
}
