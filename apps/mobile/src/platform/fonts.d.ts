/** In a browser, Metro turns an imported asset into its address. */
declare module '*.woff2' {
  const url: string;
  export default url;
}
